/** A code counts again once it has been out of sight this long. */
const OUT_OF_SIGHT_MS = 2000;

/** A camera reports a code in every frame. The returned test is true only when one comes into view. */
export function freshScans(): (payload: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (payload, now) => {
    const fresh = now - (lastSeen.get(payload) ?? -Infinity) > OUT_OF_SIGHT_MS;
    lastSeen.set(payload, now);
    return fresh;
  };
}
