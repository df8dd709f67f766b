import { formatTime, watchLink, type VideoLink } from '@cuepin/core'
import { DRAFT_IS_BACK } from '@cuepin/hooks/drafts'
import { NOTE_PLACEHOLDER } from '@cuepin/hooks/editor'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { BoardField } from '@/components/boards/BoardField'
import { TimeFields } from '@/components/editor/TimeFields'
import { Banner, Chip, ScrollingForm, TextField } from '@/components/ui'
import { SaveClipButton } from './SaveClipButton'
import { useNewClipForm } from './useNewClipForm'
import { VideoFields } from './VideoFields'

interface AddClipProps {
  /** A link from the share sheet. Its clip starts at 0:00, and its time is only offered. */
  shared: VideoLink | null
  title: string
  boardId: string | null
}

export function AddClip({ shared, title, boardId }: AddClipProps): ReactNode {
  const link = shared ? watchLink(shared.videoId) : ''
  const form = useNewClipForm({ link, title, boardId }, shared?.videoId)
  const offeredStart = shared?.startMs ? formatTime(shared.startMs) : null

  return (
    <ScrollingForm footer={<SaveClipButton form={form} />}>
      {form.isResumed && <Banner icon="info" message={DRAFT_IS_BACK} />}
      <VideoFields form={form} />
      <View className="gap-1">
        <TimeFields fields={form.times} />
        {offeredStart && offeredStart !== form.times.texts.startMs && (
          <View className="items-start">
            <Chip
              icon="clock"
              label={`Start at ${offeredStart}`}
              onPress={() => form.change({ startMs: offeredStart })}
            />
          </View>
        )}
      </View>
      <BoardField boardId={form.fields.boardId} onChange={(id) => form.change({ boardId: id })} />
      <TextField
        label="Note"
        placeholder={NOTE_PLACEHOLDER}
        multiline
        value={form.fields.note}
        error={form.problems.note}
        onChangeText={(note) => form.change({ note })}
      />
    </ScrollingForm>
  )
}
