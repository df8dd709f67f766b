import {
  CLIP_SAVED,
  useClipForm,
  useClipPlace,
  useOpenedClip,
  type OpenedClip
} from '@cuepin/features/editor'
import { useClipActions } from '@cuepin/features/selection'
import { ChevronDown, ChevronUp, Trash2 } from 'lucide-react'
import type { ReactNode } from 'react'
import { useHotkeys, type Options } from 'react-hotkeys-hook'
import { useLocation, useNavigate, useParams } from 'react-router'
import { BoardField } from '@/components/boards/BoardField'
import { GoneClip } from '@/components/drafts/GoneClip'
import { useLinkForm } from '@/components/links/LinkForm'
import { LinkNotices } from '@/components/links/LinkNotices'
import { MissingLink } from '@/components/links/MissingLink'
import { NoteSection } from '@/components/note/NoteSection'
import { SpokenWordsSection } from '@/components/summary/SpokenWordsSection'
import { SummarySection } from '@/components/summary/SummarySection'
import {
  Banner,
  Button,
  ErrorState,
  IconButton,
  Screen,
  Section,
  showError,
  showToast,
  showUndo
} from '@/components/ui'
import { editorBackRoute } from '@/lib/routes'
import { ClipActions } from './ClipActions'
import { ClipOverview } from './ClipOverview'
import { LeaveQuestion, WITHOUT_ASKING } from './LeaveQuestion'
import { TimeFields } from './TimeFields'
import { TrimByWords } from './TrimByWords'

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

export function ClipScreen(): ReactNode {
  const { clipId = '' } = useParams()
  const result = useOpenedClip(clipId)

  switch (result.status) {
    case 'loading':
      return null
    case 'missing':
      return <GoneClip clipId={clipId} />
    case 'failed':
      return <ErrorState error={result.error} onRetry={result.retry} />
    case 'open':
      return <ClipEditor key={clipId} opened={result.opened} />
  }
}

function ClipEditor({ opened }: { opened: OpenedClip }): ReactNode {
  const navigate = useNavigate()
  const { search } = useLocation()
  const actions = useClipActions({ showToast, showUndo })
  const form = useClipForm(opened)
  const { clip, trimmed } = form
  const place = useClipPlace(clip)
  const backRoute = editorBackRoute(clip, search)
  const link = useLinkForm(clip.id)
  const isLinkMissing = !clip.video.youtubeVideoId

  const save = (): void => form.save(() => showToast(CLIP_SAVED))
  const close = (): void => void navigate(backRoute)
  const open = (clipId?: string): void => void navigate(`/clips/${clipId}${search}`)
  useHotkeys('mod+s', save, FROM_ANY_FIELD)
  useHotkeys('escape', close, OUTSIDE_SEARCH)

  // Nothing is asked, so unsaved typing stays a draft, and comes back with Undo.
  async function remove(): Promise<void> {
    await navigate(backRoute, { state: WITHOUT_ASKING })
    await actions.remove([clip.id])
  }

  return (
    <Screen
      title={place.label ?? 'Clip'}
      onBack={close}
      actions={
        <>
          {place.label && (
            <>
              <IconButton
                icon={ChevronUp}
                label="Previous clip"
                disabled={!place.previousId}
                onClick={() => open(place.previousId)}
              />
              <IconButton
                icon={ChevronDown}
                label="Next clip"
                disabled={!place.nextId}
                onClick={() => open(place.nextId)}
              />
            </>
          )}
          <Button variant="primary" disabled={!form.canSave} onClick={save}>
            Save
          </Button>
        </>
      }
    >
      <Banner>{form.saveProblem ?? form.notice}</Banner>
      <ClipOverview clip={trimmed} pageLabel={place.pageLabel} />
      <LinkNotices clip={trimmed} />
      {isLinkMissing && <MissingLink link={link} video={clip.video} />}
      <TimeFields fields={form.rangeFields} youtubeVideoId={clip.video.youtubeVideoId} />
      <NoteSection form={form} />
      <Section title="Board">
        <BoardField boardId={form.boardId} onChange={form.setBoardId} />
      </Section>
      <TrimByWords form={form} />
      <SpokenWordsSection clip={clip} />
      <SummarySection clip={clip} hasUnsavedTimes={form.hasUnsavedTimes} />
      <ClipActions clip={trimmed} />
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
