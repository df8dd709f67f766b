import { formatRange } from '@cuepin/core'
import { useSelection, type Selection } from '@cuepin/features/selection'
import {
  clipHeading,
  clipsOfVideo,
  NO_CLIPS_OF_VIDEO,
  useIsPlayerIn,
  type PositionStore,
  type VideoWithClips
} from '@cuepin/features/videos'
import type { LibraryClip } from '@cuepin/library'
import { joinClasses } from '@cuepin/theme'
import { Play } from 'lucide-react'
import type { ReactNode } from 'react'
import { useNavigate } from 'react-router'
import { ClipBadges } from '@/components/library/ClipBadges'
import { ClipMenu } from '@/components/library/ClipMenu'
import { SelectionTools } from '@/components/library/SelectionTools'
import { Button } from '@/components/ui'
import { playClip } from '@/lib/playback'
import { editorRouteFromVideo } from '@/lib/routes'

const ROW =
  'flex min-w-0 flex-1 cursor-pointer items-center gap-3 rounded-lg px-3 py-1.5 hover:bg-raised'

interface VideoClipsProps extends VideoWithClips {
  tabs: ReactNode
  position: PositionStore
}

/** A video's clips in playing order. A click plays one, or opens it if it has no link. */
export function VideoClips({ tabs, video, clips, position }: VideoClipsProps): ReactNode {
  const selection = useSelection(clipsOfVideo(video.id))

  return (
    <>
      <div className="px-card pb-2">
        {selection.isActive ? (
          <SelectionTools selection={selection} />
        ) : (
          <div className="flex justify-between">
            {tabs}
            <Button
              variant="plain"
              aria-label="Select clips"
              className="-mr-2"
              disabled={clips.length === 0}
              onClick={selection.start}
            >
              Select
            </Button>
          </div>
        )}
      </div>
      {clips.length === 0 && <p className="p-gutter text-center text-quiet">{NO_CLIPS_OF_VIDEO}</p>}
      <ul
        aria-label="In this video"
        className="min-h-0 flex-1 space-y-1.5 overflow-y-auto px-card pb-card"
      >
        {clips.map((clip) => (
          <VideoClipRow key={clip.id} clip={clip} position={position} selection={selection} />
        ))}
      </ul>
    </>
  )
}

interface VideoClipRowProps {
  clip: LibraryClip
  position: PositionStore
  selection: Selection
}

function VideoClipRow({ clip, position, selection }: VideoClipRowProps): ReactNode {
  const navigate = useNavigate()
  const isPlayerIn = useIsPlayerIn(position, clip)
  const canPlay = clip.video.youtubeVideoId !== null

  function playOrOpen(): void {
    if (canPlay) playClip(clip)
    else void navigate(editorRouteFromVideo(clip.id))
  }

  return (
    <li className="flex items-center rounded-lg border bg-card has-[:checked]:border-accent has-[:checked]:bg-accent/10">
      {selection.isActive ? (
        <label className={ROW}>
          <input
            type="checkbox"
            className="m-0.5 size-5 shrink-0"
            checked={selection.has(clip.id)}
            onChange={() => selection.toggle(clip.id)}
          />
          <RowText clip={clip} />
        </label>
      ) : (
        <>
          <button
            type="button"
            aria-current={isPlayerIn}
            className={joinClasses(ROW, 'group')}
            onClick={playOrOpen}
          >
            {canPlay && (
              <span className="grid size-6 shrink-0 place-items-center rounded-full bg-line/50 text-quiet group-aria-[current=true]:bg-accent group-aria-[current=true]:text-onAccent">
                <Play size={12} />
              </span>
            )}
            <RowText clip={clip} />
          </button>
          <ClipMenu clip={clip} leadsTo="editor" />
        </>
      )}
    </li>
  )
}

function RowText({ clip }: { clip: LibraryClip }): ReactNode {
  const { text, isNote } = clipHeading(clip)
  return (
    <span className="flex min-w-0 flex-col gap-0.5">
      <span
        className={joinClasses('users-text line-clamp-1', isNote ? 'font-semibold' : 'text-quiet')}
      >
        {text}
      </span>
      <span className="flex items-baseline gap-3">
        <span className="shrink-0 text-meta font-semibold tabular-nums text-accentSoft">
          {formatRange(clip)}
        </span>
        <ClipBadges clip={clip} hidesLinkMissing />
      </span>
    </span>
  )
}
