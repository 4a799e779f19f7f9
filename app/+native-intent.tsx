/**
 * No link chooses a screen: a cold start opens Home, and a later link leaves the current screen
 * as it is. File URLs reach the app through the `incomingFiles` service instead.
 */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? '/' : null;
}
