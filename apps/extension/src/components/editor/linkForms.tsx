import type { ShownVideo } from '@cuepin/core'
import { LINK_MISSING, type LinkField } from '@cuepin/hooks/editor'
import type { ReactNode } from 'react'
import { Button, Card, Form, FormDialog, Hint, TextField } from '@/components/ui'
import { useLink } from '@/hooks/useLink'
import { FindLink } from './FindLink'

export function MissingLink({ link, video }: { link: LinkField; video: ShownVideo }): ReactNode {
  return (
    <Card className="gap-2 border-warning/30 bg-warning/10 p-3">
      <LinkForm link={link} label={LINK_MISSING} />
      {video.title && <FindLink video={video} />}
    </Card>
  )
}

export function ChangeLinkDialog({
  clipId,
  onClose
}: {
  clipId: string
  onClose: () => void
}): ReactNode {
  const link = useLink(clipId)
  return (
    <FormDialog
      title="Change link"
      hasChanges={link.text !== ''}
      onDiscard={link.discard}
      onClose={onClose}
    >
      <LinkForm link={link} label="New link" onSaved={onClose} />
      <Hint>Attach moves only this clip to the other video. Its times and note stay.</Hint>
    </FormDialog>
  )
}

interface LinkFormProps {
  link: LinkField
  label: string
  onSaved?: () => void
}

function LinkForm({ link, label, onSaved }: LinkFormProps): ReactNode {
  return (
    <Form onSubmit={() => link.save(onSaved)}>
      <TextField
        label={label}
        placeholder="https://youtu.be/…"
        value={link.text}
        problem={link.problem}
        onType={link.type}
      >
        <Button type="submit" isBusy={link.isSaving}>
          Attach
        </Button>
      </TextField>
      {link.forAll && (
        <Button disabled={link.isSaving} onClick={() => link.forAll?.save(onSaved)}>
          {link.forAll.label}
        </Button>
      )}
    </Form>
  )
}
