import type { AndroidCapture } from '@cuepin/android-capture'
import { knownDuration, UNKNOWN_VIDEO } from '@cuepin/core'
import type { Playback } from '@cuepin/hooks/capture'

export const YOUTUBE_PACKAGE = 'com.google.android.youtube'

/** What the YouTube app is playing or has paused, or null if there is no such video. */
export function readPlayback(android: AndroidCapture): Playback | null {
  const sessions = android
    .readMediaSessions(YOUTUBE_PACKAGE)
    .filter(({ state, positionMs }) => state !== 'stopped' && positionMs >= 0)
  const session = sessions.find(({ state }) => state === 'playing') ?? sessions[0]
  if (!session) return null

  const { positionMs, title, artist: channel, durationMs } = session
  return {
    positionMs,
    video: { ...UNKNOWN_VIDEO, title, channel, durationMs: knownDuration(durationMs) }
  }
}
