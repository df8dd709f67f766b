import { decodeText, describeError, InputError, MAX_TRANSCRIPT_FILE_BYTES } from '@cuepin/core'
import type { Transcript } from '@cuepin/library'
import { useMutation } from '@tanstack/react-query'
import { useAccount } from '../account/AccountProvider.tsx'
import type { PlatformActions, Toasts } from '../platformActions.ts'

export const TRANSCRIPT_INPUT_TITLE = 'The video’s transcript'

export const HOW_TO_ADD_A_TRANSCRIPT =
  'On youtube.com, open the video’s description, choose Show transcript, and copy it with its ' +
  'times. An SRT or VTT file works too. It fills the words of all of this video’s clips.'

export interface TranscriptInput {
  isSaving: boolean
  problem: string | null
  paste: (text: string) => void
  chooseFile: () => void
  remove: () => void
}

interface TranscriptInputOptions
  extends Pick<PlatformActions, 'pickFile'>, Pick<Toasts, 'showUndo'> {
  onDone: () => void
}

/** Gives a video the person's own transcript, or takes it away, and offers Undo. */
export function useTranscriptInput(
  youtubeVideoId: string,
  { pickFile, showUndo, onDone }: TranscriptInputOptions
): TranscriptInput {
  const { transcripts } = useAccount().library
  // The three actions share one mutation, so that they have one state and error.
  const saving = useMutation({ mutationFn: (step: () => Promise<void>) => step() })

  function finish(message: string, replaced: Transcript): void {
    showUndo(message, async () => {
      await transcripts.replace(youtubeVideoId, replaced)
    })
    onDone()
  }

  async function paste(text: string): Promise<void> {
    finish('Transcript saved', await transcripts.paste(youtubeVideoId, text))
  }

  async function chooseFile(): Promise<void> {
    const file = await pickFile(['.srt', '.vtt', '.txt'])
    if (!file) return
    if (file.size > MAX_TRANSCRIPT_FILE_BYTES) {
      const limit = `${MAX_TRANSCRIPT_FILE_BYTES / 1e6} MB`
      throw new InputError('too-large', `A transcript’s file may be at most ${limit}`)
    }
    await paste(decodeText(await file.bytes()))
  }

  async function remove(): Promise<void> {
    const none: Transcript = { source: 'pasted', lines: [] }
    finish('Transcript removed', await transcripts.replace(youtubeVideoId, none))
  }

  return {
    isSaving: saving.isPending,
    problem: saving.error && describeError(saving.error),
    paste: (text) => saving.mutate(() => paste(text)),
    chooseFile: () => saving.mutate(chooseFile),
    remove: () => saving.mutate(remove)
  }
}
