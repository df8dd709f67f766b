import type { ReactNode } from 'react'
import { samplePicture } from '../../phone/samplePictures'
import { captionsOf } from '../../sample/videos.ts'
import { Action } from './fields'
import { phone } from './phone'
import { Transport } from './Transport'
import { useYouTube } from './youtube'

/** What the bubble floats over. In landscape, the video takes the whole screen. */
export function YouTubeApp(): ReactNode {
  const { isInFront, video, positionMs } = useYouTube()
  if (!isInFront) return null
  const caption = video && captionsOf(video).findLast(({ startMs }) => startMs <= positionMs)?.text

  return (
    <div className="absolute inset-0 flex flex-col overflow-auto bg-black text-row text-ink">
      <div
        className="flex aspect-video w-full shrink-0 items-end justify-center bg-card bg-cover bg-center p-2 landscape:h-full"
        style={video && { backgroundImage: `url("${samplePicture(video.youtubeVideoId)}")` }}
      >
        <p className="bg-black/70 px-2 py-1 text-center">{caption ?? 'No video is open'}</p>
      </div>
      <div className="flex grow flex-col gap-2 p-card">
        <h1 className="text-section font-semibold">{video?.title}</h1>
        <p className="grow text-quiet">{video?.channel}</p>
        <Transport>
          <Action label="Switch to Cuepin" onClick={phone.returnToApp} />
        </Transport>
        <p className="text-meta text-quiet">This screen stands in for the YouTube app.</p>
      </div>
    </div>
  )
}
