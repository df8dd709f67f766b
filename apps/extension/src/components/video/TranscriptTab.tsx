import type { ShownVideo, TimedLine } from '@cuepin/core'
import { useTranscriptLines } from '@cuepin/features/transcripts'
import {
  TRANSCRIPT_LABELS,
  useAddToVideo,
  useLineSelection,
  useTranscriptView,
  type LineSelection,
  type PositionStore,
  type TranscriptSearch,
  type VideoWithClips
} from '@cuepin/features/videos'
import { ChevronDown, ChevronUp, X } from 'lucide-react'
import type { KeyboardEvent, ReactNode } from 'react'
import { useHotkeys } from 'react-hotkeys-hook'
import { Button, ErrorState, Hint, IconButton, showError, showUndo } from '@/components/ui'
import { TranscriptSource } from '@/components/youtube/transcriptStatus'
import { playFrom } from '@/lib/playback'
import { TranscriptLines } from './TranscriptLines'

interface TranscriptTabProps extends VideoWithClips {
  tabs: ReactNode
  position: PositionStore
}

export function TranscriptTab(props: TranscriptTabProps): ReactNode {
  const { youtubeVideoId } = props.video
  const transcript = useTranscriptLines(youtubeVideoId)
  const selection = useLineSelection(props.video.durationMs)
  const lines = transcript.data ?? []
  // A transcript is stored and synced, and Cuepin keeps no record of a video that is only watched.
  const isClipped = props.clips.length > 0

  return (
    <>
      <div className="flex justify-between px-card pb-2">
        {props.tabs}
        <Button
          variant="plain"
          aria-label="Select lines"
          className="-mr-2"
          disabled={lines.length === 0 || selection.isActive}
          onClick={selection.start}
        >
          Select
        </Button>
      </div>
      {transcript.isError && (
        <ErrorState error={transcript.error} onRetry={() => void transcript.refetch()} />
      )}
      {transcript.isSuccess && (
        <div className="px-card pb-2">
          {isClipped ? (
            <TranscriptSource youtubeVideoId={youtubeVideoId} />
          ) : (
            <Hint>A video can have a transcript once it has a clip.</Hint>
          )}
        </div>
      )}
      {lines.length > 0 && <Transcript {...props} lines={lines} selection={selection} />}
    </>
  )
}

interface TranscriptProps extends TranscriptTabProps {
  lines: TimedLine[]
  selection: LineSelection
}

function Transcript({ video, clips, position, lines, selection }: TranscriptProps): ReactNode {
  const onSeek = (positionMs: number): void => playFrom(video, positionMs)
  const view = useTranscriptView({ lines, clips, selection, position, onSeek })

  return (
    <>
      <SearchBar search={view.search} />
      <TranscriptLines lines={lines} view={view} />
      {selection.isActive && <SelectionBar video={video} selection={selection} />}
    </>
  )
}

function SearchBar({ search }: { search: TranscriptSearch }): ReactNode {
  const disabled = search.foundIndex === undefined

  function stepOnEnter({ key, shiftKey, nativeEvent }: KeyboardEvent): void {
    if (key === 'Enter' && !nativeEvent.isComposing) search.step(shiftKey ? -1 : 1)
  }

  return (
    <div className="flex items-center pb-2 pl-card pr-2">
      <input
        type="search"
        dir="auto"
        aria-label={TRANSCRIPT_LABELS.search}
        placeholder={TRANSCRIPT_LABELS.search}
        className="field"
        value={search.text}
        onChange={(event) => search.type(event.target.value)}
        onKeyDown={stepOnEnter}
      />
      <p role="status" className="shrink-0 pl-2 text-meta tabular-nums text-quiet">
        {search.label}
      </p>
      <IconButton
        icon={ChevronUp}
        label="Previous match"
        disabled={disabled}
        onClick={() => search.step(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label="Next match"
        disabled={disabled}
        onClick={() => search.step(1)}
      />
    </div>
  )
}

function SelectionBar({
  video,
  selection
}: {
  video: ShownVideo
  selection: LineSelection
}): ReactNode {
  const { clipRange } = useAddToVideo(video, showUndo)
  useHotkeys('escape', selection.clear)

  function save(): void {
    if (selection.range) clipRange(selection.range).catch(showError)
    selection.clear()
  }

  return (
    <div className="flex items-center gap-1 border-t bg-raised py-1.5 pl-2 pr-card">
      <IconButton icon={X} label={TRANSCRIPT_LABELS.stopSelecting} onClick={selection.clear} />
      <p role="status" className="flex-1 font-semibold tabular-nums leading-tight">
        {selection.label}
        <span className="block text-meta font-normal text-quiet">{selection.hint}</span>
      </p>
      <Button variant="primary" disabled={!selection.range} onClick={save}>
        Save clip
      </Button>
    </div>
  )
}
