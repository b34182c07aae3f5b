/** Phones ask in the system's dialog, so there is nothing to draw. */
export function ConfirmHost() {
  return null;
}
