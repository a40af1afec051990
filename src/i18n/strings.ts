export * as strings from './en';
