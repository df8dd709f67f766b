import type { AndroidCapture, MediaSession } from '@cuepin/android-capture'
import { knownDuration, logError, UNKNOWN_VIDEO, videoIdOfThumbnail } from '@cuepin/core'
import type { Playback } from '@cuepin/features/capture'
import type { Library } from '@cuepin/library'
import type { DeviceFlags } from '@/stores/deviceFlags'

export const YOUTUBE_PACKAGE = 'com.google.android.youtube'
const NEWPIPE_PACKAGE = 'org.schabi.newpipe'
const LIBRETUBE_PACKAGE = 'com.github.libretube'

/** These players report the address of the video's thumbnail, and the video's id is part of it. */
const PLAYERS_WITH_VIDEO_ID = [NEWPIPE_PACKAGE, LIBRETUBE_PACKAGE]

interface VideoSession extends MediaSession {
  youtubeVideoId: string | null
}

/** The players that Cuepin may read and that have a media session now, YouTube's own app first. */
export function activePlayers(android: AndroidCapture, { otherPlayers }: DeviceFlags): string[] {
  const apps = android.readMediaApps()
  const youtube = apps.filter((app) => app === YOUTUBE_PACKAGE)
  return otherPlayers ? [...youtube, ...apps.filter(isOtherPlayer)] : youtube
}

function isOtherPlayer(app: string): boolean {
  // Renamed builds keep the name's last part, as in app.revanced.android.youtube.
  const isRenamedYouTube = app.endsWith('.youtube') && app !== YOUTUBE_PACKAGE
  return isRenamedYouTube || PLAYERS_WITH_VIDEO_ID.includes(app)
}

/** The video that is playing, or else one that is paused, or null if there is neither. */
export function readPlayback(android: AndroidCapture, flags: DeviceFlags): Playback | null {
  const videos = activePlayers(android, flags).flatMap((player) => videosIn(android, player))
  const chosen = videos.find(({ state }) => state === 'playing') ?? videos[0]
  if (!chosen) return null

  const { positionMs, youtubeVideoId, title, artist: channel } = chosen
  const durationMs = knownDuration(chosen.durationMs)
  return { positionMs, video: { ...UNKNOWN_VIDEO, youtubeVideoId, title, channel, durationMs } }
}

function videosIn(android: AndroidCapture, player: string): VideoSession[] {
  const videos: VideoSession[] = []
  for (const session of android.readMediaSessions(player)) {
    const { state, positionMs, artworkUri } = session
    if (state === 'stopped' || positionMs < 0) continue

    const youtubeVideoId = PLAYERS_WITH_VIDEO_ID.includes(player)
      ? videoIdOfThumbnail(artworkUri)
      : null
    // NewPipe also plays other sites, such as SoundCloud, whose pictures have other addresses.
    const isOtherSite = player === NEWPIPE_PACKAGE && artworkUri !== '' && !youtubeVideoId
    if (!isOtherSite) videos.push({ ...session, youtubeVideoId })
  }
  return videos
}

/** Why a clip of this moment may not be what the person saw, or null. It never rejects. */
export async function playbackWarning(
  library: Library,
  { positionMs, video }: Playback
): Promise<string | null> {
  if (video.durationMs === null) {
    return positionMs === 0 ? 'This may be live, and has no time' : null
  }

  // Only NewPipe and LibreTube give the video's id, and they show no ads.
  if (video.youtubeVideoId) return null

  // During an ad, YouTube keeps the video's title but reports the ad's position and length.
  const knownMs = await library.videos.longestDuration(video).catch(logError)
  return knownMs && video.durationMs < knownMs / 2 ? 'This may be an ad, not the video' : null
}
