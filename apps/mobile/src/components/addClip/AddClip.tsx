import { formatTime, watchLink, type VideoLink } from '@cuepin/core'
import { DRAFT_IS_BACK } from '@cuepin/features/drafts'
import { CLIP_SAVED, DISCARD_CHANGES, NOTE_PLACEHOLDER } from '@cuepin/features/editor'
import {
  IMPORT_A_LIST,
  LOOKING_UP_VIDEO,
  TITLE_NOT_FOUND,
  useNewClipForm,
  type NewClipForm
} from '@cuepin/features/imports'
import { router, usePreventRemove } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { BoardField } from '@/components/boards/BoardField'
import { TimeFields } from '@/components/editor/TimeFields'
import { LinkInput } from '@/components/links/LinkInput'
import {
  BackButton,
  Banner,
  Button,
  Chip,
  ConfirmDialog,
  goBack,
  Page,
  ScrollingForm,
  showError,
  showToast,
  TextField,
  TopBar
} from '@/components/ui'
import { haptics } from '@/lib/haptics'
import { useServices } from '@/services/services'
import { VideoCard } from './VideoCard'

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
        <Button variant="plain" icon="upload" label={IMPORT_A_LIST} onPress={openImport} />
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

/** The link, and then the video that it leads to, or fields for a title that was not found. */
function VideoFields({ form }: { form: NewClipForm }): ReactNode {
  return (
    <>
      <LinkInput
        label="Video link"
        value={form.fields.link}
        error={form.problems.link}
        onChangeText={(link) => {
          if (!form.offerAsList(link)) form.change({ link })
        }}
      />
      <VideoNames form={form} />
    </>
  )
}

function VideoNames({ form: { video, fields, change } }: { form: NewClipForm }): ReactNode {
  const { link, facts, isLookingUp } = video
  if (!link) return null
  if (isLookingUp || facts.title) {
    return <VideoCard {...facts} youtubeVideoId={link.videoId} placeholder={LOOKING_UP_VIDEO} />
  }

  return (
    <>
      <TextField
        label="Title"
        hint={TITLE_NOT_FOUND}
        value={fields.title}
        onChangeText={(title) => change({ title })}
      />
      <TextField
        label="Channel"
        value={fields.channel}
        onChangeText={(channel) => change({ channel })}
      />
    </>
  )
}

/** Saves and leaves. Any other way out asks first, if something was typed. */
function SaveClipButton({ form }: { form: NewClipForm }): ReactNode {
  const [isAsking, setIsAsking] = useState(false)
  const allowLeaving = usePreventRemove(form.hasChanges, () => setIsAsking(true))

  function leave(): void {
    setIsAsking(false)
    form.clear()
    allowLeaving()
    goBack()
  }

  function leaveSaved(): void {
    haptics.confirm()
    showToast(CLIP_SAVED)
    leave()
  }

  function save(): void {
    if (!form.save(leaveSaved)) haptics.refuse()
  }

  return (
    <>
      <Button label="Save" loading={form.isBusy} onPress={save} />
      <ConfirmDialog
        isOpen={isAsking}
        {...DISCARD_CHANGES}
        title="Discard this clip?"
        actions={[{ label: DISCARD_CHANGES.confirmLabel, variant: 'danger', onPress: leave }]}

        onCancel={() => setIsAsking(false)}
      />
    </>
  )
}
