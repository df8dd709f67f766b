import type { ShownVideo, TimedLine } from '@cuepin/core'
import { useTranscriptLines } from '@cuepin/features/transcripts'
import {
  TRANSCRIPT_LABELS,
  useAddToVideo,
  useLineSelection,
  useTranscriptView,
  type LineSelection,
  type TranscriptSearch,
  type VideoWithClips
} from '@cuepin/features/videos'
import { colors } from '@cuepin/theme'
import { useIsFocused } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { ScrollView, TextInput, View } from 'react-native'
import {
  Button,
  ErrorState,
  IconButton,
  LoadingState,
  showError,
  showUndo,
  Text
} from '@/components/ui'
import { TranscriptSource } from '@/components/youtube/TranscriptSource'
import { useBackPress } from '@/hooks/useBackPress'
import type { VideoPlayer } from '@/hooks/useVideoPlayer'
import { haptics } from '@/lib/haptics'
import { TranscriptLines } from './TranscriptLines'

interface TranscriptTabProps extends VideoWithClips {
  tabs: ReactNode
  player: VideoPlayer
}

export function TranscriptTab(props: TranscriptTabProps): ReactNode {
  const { youtubeVideoId } = props.video
  const transcript = useTranscriptLines(youtubeVideoId)
  if (transcript.data?.length) return <Transcript {...props} lines={transcript.data} />

  return (
    <>
      <View className="flex-row py-0.5 pl-gutter pr-3">
        {props.tabs}
        <View className="w-32" />
      </View>
      <ScrollView contentContainerClassName="px-gutter pb-6">
        {transcript.isPending && <LoadingState />}
        {transcript.isError && (
          <ErrorState error={transcript.error} onRetry={() => void transcript.refetch()} />
        )}
        {transcript.isSuccess && <TranscriptSource youtubeVideoId={youtubeVideoId} />}
      </ScrollView>
    </>
  )
}

function Transcript({
  tabs,
  video,
  clips,
  player,
  lines
}: TranscriptTabProps & { lines: TimedLine[] }): ReactNode {
  const [isSearching, setIsSearching] = useState(false)
  const selection = useLineSelection(video.durationMs)
  const view = useTranscriptView({
    lines,
    clips,
    selection,
    position: player.playback,
    onSeek: player.playFrom
  })

  function stopSearching(): void {
    view.search.type('')
    setIsSearching(false)
  }

  return (
    <>
      {isSearching ? (
        <SearchBar search={view.search} onClose={stopSearching} />
      ) : (
        <View className="flex-row py-0.5 pl-gutter pr-3">
          {tabs}
          <View className="w-32 flex-row justify-end">
            <IconButton
              icon="search"
              label={TRANSCRIPT_LABELS.search}
              onPress={() => setIsSearching(true)}
            />
            <Button
              label="Select"
              accessibilityLabel="Select lines"
              variant="plain"
              disabled={selection.isActive}
              onPress={selection.start}
            />
          </View>
        </View>
      )}
      <TranscriptLines
        lines={lines}
        view={view}
        selection={selection}
        header={<TranscriptSource youtubeVideoId={video.youtubeVideoId} />}
      />
      {selection.isActive && <SelectionBar video={video} selection={selection} />}
    </>
  )
}

function SearchBar({
  search,
  onClose
}: {
  search: TranscriptSearch
  onClose: () => void
}): ReactNode {
  useBackPress(useIsFocused(), onClose)
  const disabled = search.foundIndex === undefined

  return (
    <View className="flex-row items-center py-0.5 pl-gutter pr-2">
      <View className="h-control flex-1 flex-row items-center gap-2 rounded-lg border border-line bg-card pr-3">
        <TextInput
          autoFocus
          aria-label="Words to find"
          placeholder="Find words"
          placeholderTextColor={colors.quiet}
          cursorColor={colors.accent}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          disableFullscreenUI
          className="h-full w-0 flex-1 pl-3 text-input text-ink"
          value={search.text}
          onChangeText={search.type}
        />
        <Text aria-live="polite" variant="meta" tone="quiet" tabular>
          {search.label}
        </Text>
      </View>
      <IconButton
        icon="chevron-up"
        label="Previous match"
        disabled={disabled}
        onPress={() => search.step(-1)}
      />
      <IconButton
        icon="chevron-down"
        label="Next match"
        disabled={disabled}
        onPress={() => search.step(1)}
      />
      <IconButton icon="x" label="Close search" onPress={onClose} />
    </View>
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
  useBackPress(useIsFocused(), selection.clear)

  function save(): void {
    if (selection.range) clipRange(selection.range).then(haptics.confirm, showError)
    selection.clear()
  }

  return (
    <View className="flex-row items-center gap-1 border-t border-line bg-raised py-1 pl-2 pr-gutter">
      <IconButton icon="x" label={TRANSCRIPT_LABELS.stopSelecting} onPress={selection.clear} />
      <View aria-live="polite" className="flex-1">
        <Text variant="label" tabular>
          {selection.label}
        </Text>
        {selection.hint && (
          <Text variant="meta" tone="quiet">
            {selection.hint}
          </Text>
        )}
      </View>
      <Button label="Save clip" className="min-w-24" disabled={!selection.range} onPress={save} />
    </View>
  )
}
