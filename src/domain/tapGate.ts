export const DOUBLE_TAP_MS = 250;

/** Makes a judge of whether a tap counts. A dropped tap does not extend the wait. */
export function createTapGate(): (tappedAt: number) => boolean {
  let acceptedAt = -Infinity;
  return tappedAt => {
    const isAccepted = tappedAt - acceptedAt >= DOUBLE_TAP_MS;
    if (isAccepted) {
      acceptedAt = tappedAt;
    }
    return isAccepted;
  };
}
