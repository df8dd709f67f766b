import { DRAFT_IS_BACK } from '@cuepin/features/drafts'
import { CLIP_SAVED, NOTE_PLACEHOLDER } from '@cuepin/features/editor'
import { IMPORT_A_LIST, TITLE_NOT_FOUND, useNewClipForm } from '@cuepin/features/imports'
import { LINK_PLACEHOLDER } from '@cuepin/features/links'
import { Upload } from 'lucide-react'
import type { ClipboardEvent, ReactNode } from 'react'
import { useNavigate } from 'react-router'
import { BoardField } from '@/components/boards/BoardField'
import { TimeFields } from '@/components/editor/TimeFields'
import {
  Banner,
  Button,
  Form,
  Screen,
  showError,
  showToast,
  TextArea,
  TextField
} from '@/components/ui'
import { useShownBoardId } from '@/hooks/useFilters'
import { lookUpTitle } from '@/lib/platformActions'
import { LinkedVideoCard } from './LinkedVideoCard'

/** Leaving asks nothing, because what was typed stays a draft that the Library offers back. */
export function AddClipScreen(): ReactNode {
  const navigate = useNavigate()
  const openImport = (): void => void navigate('/import')
  const form = useNewClipForm({
    given: { boardId: useShownBoardId() },
    lookUpTitle,
    onList: openImport,
    onError: showError
  })
  const { fields, change, video, problems } = form

  // A one-line field would drop the line breaks of a pasted list.
  function pasteLink(event: ClipboardEvent): void {
    if (form.offerAsList(event.clipboardData.getData('text'))) event.preventDefault()
  }

  function leaveSaved(): void {
    form.clear()
    showToast(CLIP_SAVED)
    void navigate('/')
  }

  const importButton = (
    <Button variant="plain" icon={Upload} onClick={openImport}>
      {IMPORT_A_LIST}
    </Button>
  )
  return (
    <Screen title="Add clip" actions={importButton} onBack={() => void navigate('/')}>
      <Form onSubmit={() => form.save(leaveSaved)}>
        <Banner>{form.isResumed && DRAFT_IS_BACK}</Banner>
        <TextField
          autoFocus
          label="Video link"
          placeholder={LINK_PLACEHOLDER}
          value={fields.link}
          problem={problems.link}
          onType={(link) => change({ link })}
          onPaste={pasteLink}
        />
        <LinkedVideoCard video={video} />
        {video.link && !video.isLookingUp && !video.facts.title && (
          <>
            <TextField
              label="Title"
              hint={TITLE_NOT_FOUND}
              value={fields.title}
              onType={(title) => change({ title })}
            />
            <TextField
              label="Channel"
              value={fields.channel}
              onType={(channel) => change({ channel })}
            />
          </>
        )}
        <TimeFields fields={form.times} youtubeVideoId={video.link?.videoId ?? null} />
        <BoardField boardId={fields.boardId} onChange={(boardId) => change({ boardId })} />
        <TextArea
          label="Note"
          rows={3}
          placeholder={NOTE_PLACEHOLDER}
          value={fields.note}
          problem={problems.note}
          onType={(note) => change({ note })}
        />
        <Button type="submit" variant="primary" isBusy={form.isBusy} disabled={form.isBusy}>
          Save
        </Button>
      </Form>
    </Screen>
  )
}
