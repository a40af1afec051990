// The English catalogue, one file per area. A key names its message, with or without parameters.
export { backupProblems } from './backupProblems';
export { common } from './common';
export { csv } from './csv';
export { reminders } from './reminders';
export { snapshot } from './snapshot';
export { system } from './system';
export { terms } from './terms';
