import { formatRange } from '@cuepin/core'
import { useClipForm, type OpenedClip } from '@cuepin/hooks/editor'
import { useState, type ReactNode } from 'react'
import { Keyboard, View } from 'react-native'
import { BoardField } from '@/components/boards/BoardField'
import { LinkNotices } from '@/components/links/LinkNotices'
import { MissingLink } from '@/components/links/MissingLink'
import { NoteField } from '@/components/note/NoteField'
import { NoteWriter } from '@/components/note/NoteWriter'
import { SpokenWordsSection } from '@/components/summary/SpokenWordsSection'
import { SummarySection } from '@/components/summary/SummarySection'
import {
  BackButton,
  Banner,
  Button,
  haptics,
  Page,
  ScrollingForm,
  showToast,
  TopBar
} from '@/components/ui'
import { DeleteClip } from './DeleteClip'
import { SiblingClips } from './SiblingClips'
import { SourceRows } from './SourceRows'
import { Trimmer } from './Trimmer'
import { UnsavedGuard } from './UnsavedGuard'
import { VideoHeading } from './VideoHeading'

export function ClipEditor({ opened }: { opened: OpenedClip }): ReactNode {
  const form = useClipForm(opened)
  const [isWriting, setIsWriting] = useState(false)
  const { clip } = form
  const trimmed = { ...clip, ...form.rangeFields.range }

  function save(onSaved?: () => void): void {
    Keyboard.dismiss()
    setIsWriting(false)
    form.save(() => {
      haptics.confirm()
      showToast('Clip saved')
      onSaved?.()
    })
  }

  const saveButton = (
    <Button
      label="Save"
      className="mr-3 min-w-20"
      disabled={!form.canSave}
      onPress={() => save()}
    />
  )

  return (
    <>
      <View aria-hidden={isWriting} collapsable={false} className="flex-1">
        <Page>
          <TopBar title="Clip" subtitle={formatRange(trimmed)} leading={<BackButton />}>
            {saveButton}
          </TopBar>
          {form.saveProblem && (
            <Banner
              icon="alert-circle"
              tone="danger"
              message={form.saveProblem}
              className="mx-gutter mb-2"
            />
          )}
          {form.notice && <Banner icon="info" message={form.notice} className="mx-gutter mb-2" />}

          <ScrollingForm>
            <VideoHeading video={clip.video} />
            <LinkNotices clip={trimmed} />
            {!clip.video.youtubeVideoId && <MissingLink form={form} />}
            <Trimmer key={clip.video.youtubeVideoId} form={form} isCovered={isWriting} />
            <NoteField form={form} onEdit={() => setIsWriting(true)} />
            <BoardField boardId={form.boardId} onChange={form.setBoardId} />
            <SourceRows clip={trimmed} />
            <SummarySection clip={clip} hasUnsavedTimes={form.hasUnsavedTimes} />
            <SpokenWordsSection clip={clip} />
            <SiblingClips clip={clip} />
            <DeleteClip form={form} />
          </ScrollingForm>
        </Page>
      </View>

      {isWriting && (
        <NoteWriter form={form} action={saveButton} onClose={() => setIsWriting(false)} />
      )}
      <UnsavedGuard {...form} save={save} />
    </>
  )
}
