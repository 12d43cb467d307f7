export function FirstSync(): null {
  return null;
}
