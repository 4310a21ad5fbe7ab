/** A rejection handler for a native call that the app can do without. */
export function warn(action: string): (error: unknown) => void {
  return (error) => console.warn(`Could not ${action}`, error);
}
