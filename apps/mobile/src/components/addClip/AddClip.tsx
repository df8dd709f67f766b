import { formatTime, watchLink, type VideoLink } from '@cuepin/core'
import { DRAFT_IS_BACK } from '@cuepin/features/drafts'
import { NOTE_PLACEHOLDER } from '@cuepin/features/editor'
import { useNewClipForm } from '@cuepin/features/imports'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { BoardField } from '@/components/boards/BoardField'
import { TimeFields } from '@/components/editor/TimeFields'
import {
  BackButton,
  Banner,
  Button,
  Chip,
  Page,
  ScrollingForm,
  showError,
  TextField,
  TopBar
} from '@/components/ui'
import { useServices } from '@/services/services'
import { SaveClipButton } from './SaveClipButton'
import { VideoFields } from './VideoFields'

interface AddClipProps {
  /** A link from the share sheet. Its clip starts at 0:00, and its time is only offered. */
  shared: VideoLink | null
  title: string
  boardId: string | null
}

export function AddClip({ shared, title, boardId }: AddClipProps): ReactNode {
  const link = shared ? watchLink(shared.videoId) : ''
  const form = useNewClipForm({
    given: { link, title, boardId },
    sharedVideoId: shared?.videoId,
    lookUpTitle: useServices().lookUpTitle,
    onList: openImport,
    onError: showError
  })
  const offeredStart = shared?.startMs ? formatTime(shared.startMs) : null

  function openImport(): void {
    const route = `/import?boardId=${form.fields.boardId ?? ''}`
    // A form that has been typed in stays underneath, so that nothing of it is lost.
    if (form.hasChanges) router.push(route)
    else router.replace(route)
  }

  return (
    <Page>
      <TopBar title="Add clip" leading={<BackButton />}>
        <Button variant="plain" icon="upload" label="Import a list" onPress={openImport} />
      </TopBar>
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
    </Page>
  )
}
