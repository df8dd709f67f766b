import type { LookupPause } from '@cuepin/library'

const FIRST_PAUSE_MS = 60_000
const LONGEST_PAUSE_MS = 4 * 3_600_000
const GROWTH = 4

/** A failure that says nothing about the video, so that asking later or another way may work. */
export function isTemporary(errorCode: string): boolean {
  return errorCode.startsWith('youtube-')
}

/** 1 minute, then 4, 16 and 64, and from then on 4 hours. */
export function pauseAfter(errorCode: string, previous: LookupPause | null): LookupPause {
  const earlierFailures = previous?.failures ?? 0
  const lengthMs = Math.min(FIRST_PAUSE_MS * GROWTH ** earlierFailures, LONGEST_PAUSE_MS)
  return { errorCode, failures: earlierFailures + 1, until: Date.now() + lengthMs }
}

export function msLeftOf(pause: LookupPause | null): number {
  const leftMs = (pause?.until ?? 0) - Date.now()
  // A pause can seem longer than the longest only because the clock was set back.
  return leftMs > 0 && leftMs <= LONGEST_PAUSE_MS ? leftMs : 0
}
