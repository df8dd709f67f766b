import { countOf, formatRange, noteText, onOneLine } from '@cuepin/core'
import { useLibraryQuery } from '@cuepin/hooks'
import { ChevronDown, Play } from 'lucide-react'
import type { ReactNode } from 'react'
import { Link } from 'react-router'
import { IconButton } from '@/components/ui'
import { useWatchedVideoId } from '@/hooks/useWatchedVideoId'
import { playClip } from './playClip'

/** The clips of the video that plays beside the panel. */
export function WatchedClips(): ReactNode {
  const youtubeVideoId = useWatchedVideoId()
  const { data: clips = [] } = useLibraryQuery(['watched', youtubeVideoId], async (library) =>
    youtubeVideoId ? library.clips.list({ youtubeVideoId, sort: 'title' }) : []
  )
  if (clips.length === 0) return null

  return (
    <details open aria-label="In this video" className="group border-b bg-card">
      <summary className="flex h-10 cursor-pointer items-center gap-2 px-card">
        <span className="font-semibold">In this video</span>
        <span className="flex-1 text-meta text-quiet">{countOf(clips.length, 'clip')}</span>
        <ChevronDown size={16} className="text-quiet group-open:rotate-180" />
      </summary>
      <ul className="max-h-36 overflow-y-auto px-1.5 pb-1.5">
        {clips.map((clip) => (
          <li key={clip.id} className="flex">
            <IconButton
              icon={Play}
              label={`Play ${formatRange(clip)}`}
              className="size-9 text-accentSoft"
              onClick={() => playClip(clip)}
            />
            <Link
              to={`/clips/${clip.id}`}
              className="flex min-w-0 flex-1 items-center gap-2.5 rounded-md px-1.5 hover:bg-raised"
            >
              <span className="shrink-0 text-meta font-semibold tabular-nums">
                {formatRange(clip)}
              </span>
              <span className="users-text truncate text-quiet">
                {onOneLine(noteText(clip.note))}
              </span>
            </Link>
          </li>
        ))}
      </ul>
    </details>
  )
}
