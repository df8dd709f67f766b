import { useClipForm, type OpenedClip } from '@cuepin/hooks/editor'
import { useClipActions } from '@cuepin/hooks/selection'
import { Trash2 } from 'lucide-react'
import type { ReactNode } from 'react'
import { useHotkeys } from 'react-hotkeys-hook'
import { useNavigate } from 'react-router'
import { BoardSelect } from '@/components/boards/BoardSelect'
import { NoteSection } from '@/components/note/NoteSection'
import { SpokenWordsSection } from '@/components/summary/SpokenWordsSection'
import { SummarySection } from '@/components/summary/SummarySection'
import { Banner, Button, Screen, Section, showError, showToast, showUndo } from '@/components/ui'
import { ClipOverview } from './ClipOverview'
import { LeaveQuestion, WITHOUT_ASKING } from './LeaveQuestion'
import { TimeFields } from './TimeFields'
import { VideoSection } from './VideoSection'

const WHILE_TYPING = { enableOnFormTags: true, enableOnContentEditable: true, preventDefault: true }

export function ClipEditor({ opened }: { opened: OpenedClip }): ReactNode {
  const navigate = useNavigate()
  const actions = useClipActions({ showToast, showUndo })
  const form = useClipForm(opened)
  const { clip } = form
  const { range } = form.rangeFields
  const hasUnsavedTimes = range?.startMs !== clip.startMs || range.endMs !== clip.endMs

  const save = (): void => form.save(() => showToast('Saved'))
  const close = (): void => void navigate('/')
  useHotkeys('mod+s', save, WHILE_TYPING)
  useHotkeys('escape', close)

  async function remove(): Promise<void> {
    await navigate('/', { state: WITHOUT_ASKING })
    await actions.remove([clip.id])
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
      <TimeFields fields={form.rangeFields} youtubeVideoId={clip.video.youtubeVideoId} />
      <NoteSection form={form} />
      <Section title="Board">
        <BoardSelect boardId={form.boardId} onChange={form.setBoardId} />
      </Section>
      <SummarySection clip={clip} hasUnsavedTimes={hasUnsavedTimes} />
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
      <LeaveQuestion form={form} />
    </Screen>
  )
}
