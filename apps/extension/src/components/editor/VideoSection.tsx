import { clipLink, formatUploadDate, type FullClip, type Video } from '@cuepin/core'
import { useVideoDetails, VIDEO_DETAILS } from '@cuepin/hooks/editor'
import { Calendar, Link2, Pencil } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import {
  Button,
  Card,
  Dialog,
  Form,
  Hint,
  IconButton,
  Problem,
  Row,
  Section,
  TextField
} from '@/components/ui'
import { LinkForm } from './LinkForm'

export function VideoSection({ clip }: { clip: FullClip }): ReactNode {
  const [editing, setEditing] = useState<'link' | 'details' | null>(null)
  const close = (): void => setEditing(null)
  const { uploadedOn } = clip.video
  const link = clipLink(clip)

  return (
    <Section title="Video">
      <Card className="py-3 pr-2">
        {link && (
          <Row
            icon={Link2}
            title="Link"
            detail={
              <a href={link} target="_blank" rel="noreferrer" className="underline">
                {link}
              </a>
            }
          >
            <IconButton icon={Pencil} label="Change link" onClick={() => setEditing('link')} />
          </Row>
        )}
        <Row
          icon={Calendar}
          title="Upload date"
          detail={uploadedOn ? formatUploadDate(uploadedOn) : 'Not known. Citations use it.'}
        >
          <IconButton
            icon={Pencil}
            label="Edit video details"
            onClick={() => setEditing('details')}
          />
        </Row>
      </Card>
      {editing === 'link' && (
        <Dialog title="Change link" onClose={close}>
          <LinkForm clipId={clip.id} label="New link" onSaved={close} />
          <Hint>This clip moves to the other video. Its times and note stay.</Hint>
        </Dialog>
      )}
      {editing === 'details' && <DetailsDialog video={clip.video} onClose={close} />}
    </Section>
  )
}

function DetailsDialog({ video, onClose }: { video: Video; onClose: () => void }): ReactNode {
  const details = useVideoDetails(video)
  return (
    <Dialog title="Video details" onClose={onClose}>
      <Form onSubmit={() => details.save(onClose)}>
        {VIDEO_DETAILS.map(({ name, label, placeholder }) => (
          <TextField
            key={name}
            label={label}
            placeholder={placeholder}
            value={details.texts[name]}
            problem={details.problems[name]}
            onType={(text) => details.type(name, text)}
          />
        ))}
        <Hint>These serve every clip of this video.</Hint>
        <Problem>{details.saveProblem}</Problem>
        <Button type="submit" variant="primary">
          Save
        </Button>
      </Form>
    </Dialog>
  )
}
