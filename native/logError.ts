/** React Native forwards the console to the system log, in release builds too. */
export function logError(error: unknown): void {
  console.error(error);
}
