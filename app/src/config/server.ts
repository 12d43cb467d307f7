/** A call that takes longer counts as the server being out of reach. */
export const CALL_TIMEOUT_MS = 10_000;
/** A full photo needs longer on a weak link, and nothing waits for it. */
export const UPLOAD_TIMEOUT_MS = 60_000;
/** The address that a phone build starts with. */
export const BUILT_IN_SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
