import type { WordsSource } from '@cuepin/core'
import { CHOOSE_A_FILE } from '@cuepin/features/exports'
import {
  HOW_TO_ADD_A_TRANSCRIPT,
  TRANSCRIPT_INPUT_TITLE,
  useTranscriptInput
} from '@cuepin/features/transcripts'
import { Captions, FolderOpen } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button, Form, FormDialog, showUndo, TextArea } from '@/components/ui'
import { platformActions } from '@/lib/platformActions'

interface TranscriptProps {
  youtubeVideoId: string
  /** Where the video's present transcript is from, if it has one. */
  source: WordsSource | null
}

export function TranscriptButton(props: TranscriptProps): ReactNode {
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      {props.source ? (
        <Button variant="plain" aria-label="Replace transcript" onClick={() => setOpen(true)}>
          Replace
        </Button>
      ) : (
        <Button icon={Captions} onClick={() => setOpen(true)}>
          Add transcript
        </Button>
      )}
      {isOpen && <TranscriptDialog {...props} onDone={() => setOpen(false)} />}
    </>
  )
}

function TranscriptDialog({
  youtubeVideoId,
  source,
  onDone
}: TranscriptProps & { onDone: () => void }): ReactNode {
  const [text, setText] = useState('')
  const input = useTranscriptInput(youtubeVideoId, {
    pickFile: platformActions.pickFile,
    showUndo,
    onDone
  })

  return (
    <FormDialog title={TRANSCRIPT_INPUT_TITLE} hasChanges={text !== ''} onClose={onDone}>
      <Form onSubmit={() => input.paste(text)}>
        <p className="text-quiet">{HOW_TO_ADD_A_TRANSCRIPT}</p>
        <TextArea
          label="Transcript"
          rows={7}
          value={text}
          problem={input.problem}
          onType={setText}
        />
        <Button type="submit" variant="primary" isBusy={input.isSaving} disabled={text === ''}>
          Save
        </Button>
        <Button icon={FolderOpen} onClick={input.chooseFile}>
          {CHOOSE_A_FILE}
        </Button>
        {source === 'pasted' && (
          <Button variant="danger" onClick={input.remove}>
            Remove transcript
          </Button>
        )}
      </Form>
    </FormDialog>
  )
}
