import type { VideoFacts } from '@cuepin/core'
import {
  LINK_PLACEHOLDER,
  USE_THIS_LINK,
  useLinkField,
  WRONG_VIDEO_QUESTION,
  type LinkField,
  type WrongVideoQuestion
} from '@cuepin/features/links'
import type { ReactNode } from 'react'
import {
  Button,
  Form,
  Hint,
  Question,
  showToast,
  showUndo,
  TextField,
  Thumbnail
} from '@/components/ui'
import { lookUpTitle } from '@/lib/platformActions'

/** The state that `LinkForm` draws, with the extension's look-up and toasts handed in. */
export function useLinkForm(clipId: string): LinkField {
  return useLinkField(clipId, lookUpTitle, { showToast, showUndo })
}

interface LinkFormProps {
  link: LinkField
  label: string
  hint?: string
  onSaved?: () => void
}

export function LinkForm({ link, label, hint, onSaved }: LinkFormProps): ReactNode {
  return (
    <Form onSubmit={() => link.save(onSaved)}>
      <TextField
        label={label}
        placeholder={LINK_PLACEHOLDER}
        value={link.text}
        hint={hint}
        problem={link.problem}
        onType={link.type}
      >
        <Button type="submit" isBusy={link.isSaving}>
          {USE_THIS_LINK}
        </Button>
      </TextField>
      {link.question && <WrongVideoDialog {...link.question} />}
    </Form>
  )
}

function WrongVideoDialog({ seen, linked, confirm, cancel }: WrongVideoQuestion): ReactNode {
  const { title, message, seenLabel, linkedLabel, confirmLabel } = WRONG_VIDEO_QUESTION
  return (
    <Question title={title} message={message} onClose={cancel}>
      <div className="grid grid-cols-2 gap-4 pb-2">
        <VideoColumn label={seenLabel} video={seen} />
        <VideoColumn label={linkedLabel} video={linked} />
      </div>
      <Button onClick={confirm}>{confirmLabel}</Button>
    </Question>
  )
}

function VideoColumn({ label, video }: { label: string; video: VideoFacts }): ReactNode {
  return (
    <section aria-label={label} className="flex flex-col gap-1.5">
      <h3 className="text-meta font-semibold text-quiet">{label}</h3>
      <Thumbnail video={video} lengthMs={video.durationMs} className="w-full border" />
      <p className="users-text line-clamp-4 font-semibold leading-snug">{video.title}</p>
      <Hint>{video.channel}</Hint>
    </section>
  )
}
