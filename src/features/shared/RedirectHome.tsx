import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Pops to Home. expo-router's `Redirect` would stack a second Home on the first. */
export function RedirectHome() {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) router.dismissTo('/');
  }, [isFocused]);
  return null;
}
