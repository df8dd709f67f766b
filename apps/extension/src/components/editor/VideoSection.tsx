import { clipLink, formatUploadDate, type FullClip } from '@cuepin/core'
import { Calendar, Link2, Pencil } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { DetailsDialog } from '@/components/links/DetailsDialog'
import { LinkDialog } from '@/components/links/LinkDialog'
import { Card, IconButton, Row, Section } from '@/components/ui'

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
      {editing === 'link' && <LinkDialog clip={clip} onClose={close} />}
      {editing === 'details' && <DetailsDialog video={clip.video} onClose={close} />}
    </Section>
  )
}
