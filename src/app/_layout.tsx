export { RenderErrorScreen as ErrorBoundary } from '@/features/shell/RecoveryScreens';
export { RootLayout as default } from '@/features/shell/RootLayout';

/** Puts Home under a screen that a link opens from a cold start. */
export const unstable_settings = { anchor: '(tabs)' };
