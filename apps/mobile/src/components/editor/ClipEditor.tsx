import { clipLink, formatRange } from '@cuepin/core'
import {
  CLIP_SAVED,
  noteCounter,
  useClipForm,
  useClipPlace,
  type OpenedClip
} from '@cuepin/features/editor'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { Keyboard, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { BoardField } from '@/components/boards/BoardField'
import { LinkNotices } from '@/components/links/LinkNotices'
import { MissingLink } from '@/components/links/MissingLink'
import { NoteField } from '@/components/note/NoteField'
import { NoteWriter } from '@/components/note/NoteWriter'
import { PlayerLayout } from '@/components/player/PlayerLayout'
import { SpokenWordsSection } from '@/components/summary/SpokenWordsSection'
import { SummarySection } from '@/components/summary/SummarySection'
import {
  BackButton,
  Banner,
  Button,
  IconButton,
  Page,
  ScrollingForm,
  showToast,
  TopBar,
  type IconName
} from '@/components/ui'
import { useVideoPlayer } from '@/hooks/useVideoPlayer'
import { haptics } from '@/lib/haptics'
import { ClipActions, DeleteClip } from './ClipActions'
import { TrimByWords } from './TrimByWords'
import { Trimmer } from './Trimmer'
import { UnsavedGuard } from './UnsavedGuard'
import { VideoHeading } from './VideoHeading'

export function ClipEditor({ opened }: { opened: OpenedClip }): ReactNode {
  const form = useClipForm(opened)
  const { clip, trimmed } = form
  const place = useClipPlace(clip)
  const player = useVideoPlayer(clip.video, trimmed.startMs)
  const { bottom } = useSafeAreaInsets()
  const [isWriting, setIsWriting] = useState(false)
  const stopWriting = (): void => setIsWriting(false)

  function save(onSaved?: () => void): void {
    Keyboard.dismiss()
    stopWriting()
    form.save(() => {
      haptics.confirm()
      showToast(CLIP_SAVED)
      onSaved?.()
    })
  }

  const saveButton = (
    <Button
      label="Save"
      className="ml-1 mr-3 min-w-20"
      disabled={!form.canSave}
      onPress={() => save()}
    />
  )
  const problem = form.saveProblem ?? (isWriting ? form.noteProblem : null)

  return (
    // `ScrollingForm` avoids the keyboard by itself, so this is needed only while a note is written.
    <KeyboardAvoidingView
      enabled={isWriting}
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}
    >
      <Page>
        {isWriting ? (
          <TopBar
            title="Note"
            subtitle={noteCounter(form.note)}
            leading={
              <IconButton icon="arrow-left" label="Back to the clip" onPress={stopWriting} />
            }
          >
            {saveButton}
          </TopBar>
        ) : (
          <TopBar
            title={place.label ?? 'Clip'}
            subtitle={formatRange(trimmed)}
            leading={<BackButton />}
          >
            {place.label && (
              <>
                <OtherClipButton
                  icon="chevron-up"
                  label="Previous clip"
                  clipId={place.previousId}
                />
                <OtherClipButton icon="chevron-down" label="Next clip" clipId={place.nextId} />
              </>
            )}
            {saveButton}
          </TopBar>
        )}
        {problem && (
          <Banner icon="alert-circle" tone="danger" message={problem} className="mx-gutter mb-2" />
        )}
        {form.notice && <Banner icon="info" message={form.notice} className="mx-gutter mb-2" />}

        <PlayerLayout player={player} link={clipLink(trimmed)} controls={<View className="h-2" />}>
          <View aria-hidden={isWriting} collapsable={false} className="flex-1">
            <ScrollingForm>
              <VideoHeading video={clip.video} pageLabel={place.pageLabel} />
              <LinkNotices clip={trimmed} />
              {!clip.video.youtubeVideoId && <MissingLink form={form} />}
              <Trimmer form={form} player={player} />
              <NoteField form={form} onEdit={() => setIsWriting(true)} />
              <BoardField boardId={form.boardId} onChange={form.setBoardId} />
              <TrimByWords form={form} />
              <SpokenWordsSection clip={clip} />
              <SummarySection clip={clip} hasUnsavedTimes={form.hasUnsavedTimes} />
              <ClipActions clip={trimmed} />
              <DeleteClip form={form} />
            </ScrollingForm>
          </View>
          {isWriting && <NoteWriter form={form} onClose={stopWriting} />}
        </PlayerLayout>
      </Page>
      <UnsavedGuard {...form} save={save} />
    </KeyboardAvoidingView>
  )
}

interface OtherClipButtonProps {
  icon: IconName
  label: string
  clipId: string | undefined
}

function OtherClipButton({ clipId, ...button }: OtherClipButtonProps): ReactNode {
  return (
    <IconButton {...button} disabled={!clipId} onPress={() => router.replace(`/clip/${clipId}`)} />
  )
}
