/** A second tap this soon is a slip of the finger, and is ignored. */
export const DOUBLE_TAP_MS = 400
