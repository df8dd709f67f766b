import { useClipForm, type OpenedClip } from '@cuepin/hooks/editor'
import { useClipActions } from '@cuepin/hooks/selection'
import { Trash2 } from 'lucide-react'
import type { ReactNode } from 'react'
import { useHotkeys, type Options } from 'react-hotkeys-hook'
import { useNavigate } from 'react-router'
import { BoardField } from '@/components/boards/BoardField'
import { LinkNotices } from '@/components/links/LinkNotices'
import { MissingLink } from '@/components/links/MissingLink'
import { NoteSection } from '@/components/note/NoteSection'
import { SpokenWordsSection } from '@/components/summary/SpokenWordsSection'
import { SummarySection } from '@/components/summary/SummarySection'
import { Banner, Button, Screen, Section, showError, showToast, showUndo } from '@/components/ui'
import { useLink } from '@/hooks/useLink'
import { ClipOverview } from './ClipOverview'
import { LeaveQuestion, WITHOUT_ASKING } from './LeaveQuestion'
import { TimeFields } from './TimeFields'
import { VideoSection } from './VideoSection'

const FROM_ANY_FIELD: Options = {
  enableOnFormTags: true,
  enableOnContentEditable: true,
  preventDefault: true,
  ignoreEventWhen: (event: KeyboardEvent) => event.isComposing
}
// In the search field beside the editor, Escape clears the search.
const OUTSIDE_SEARCH: Options = {
  ...FROM_ANY_FIELD,
  ignoreEventWhen: ({ isComposing, target }: KeyboardEvent) =>
    isComposing || (target instanceof HTMLInputElement && target.type === 'search')
}

export function ClipEditor({ opened }: { opened: OpenedClip }): ReactNode {
  const navigate = useNavigate()
  const actions = useClipActions({ showToast, showUndo })
  const form = useClipForm(opened)
  const { clip } = form
  const { range } = form.rangeFields
  const link = useLink(clip.id)
  const isLinkMissing = !clip.video.youtubeVideoId

  const save = (): void => form.save(() => showToast('Saved'))
  const close = (): void => void navigate('/')
  useHotkeys('mod+s', save, FROM_ANY_FIELD)
  useHotkeys('escape', close, OUTSIDE_SEARCH)

  async function remove(): Promise<void> {
    await navigate('/', { state: WITHOUT_ASKING })
    await actions.remove([clip.id])
    form.discard()
  }

  return (
    <Screen
      title="Clip"
      onBack={close}
      actions={
        <Button variant="primary" disabled={!form.canSave} onClick={save}>
          Save
        </Button>
      }
    >
      <Banner>{form.saveProblem ?? form.notice}</Banner>
      <ClipOverview clip={{ ...clip, ...range }} />
      <LinkNotices clip={{ ...clip, ...range }} />
      {isLinkMissing && <MissingLink link={link} video={clip.video} />}
      <TimeFields fields={form.rangeFields} youtubeVideoId={clip.video.youtubeVideoId} />
      <NoteSection form={form} />
      <Section title="Board">
        <BoardField boardId={form.boardId} onChange={form.setBoardId} />
      </Section>
      <SummarySection clip={clip} hasUnsavedTimes={form.hasUnsavedTimes} />
      <SpokenWordsSection clip={clip} />
      <VideoSection clip={clip} />
      <Button
        variant="danger"
        icon={Trash2}
        disabled={opened.isDeleted}
        onClick={() => void remove().catch(showError)}
      >
        Delete clip
      </Button>
      <LeaveQuestion form={form} link={link} />
    </Screen>
  )
}
