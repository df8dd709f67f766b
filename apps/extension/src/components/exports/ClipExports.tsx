import type { FullClip } from '@cuepin/core'
import { clipsOf } from '@cuepin/hooks/exports'
import { BookOpen, Download } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Button } from '@/components/ui'
import { CiteDialog } from './CiteDialog'
import { ExportDialog } from './ExportDialog'

/** The editor's buttons for citing its clip, and for exporting every clip of that video. */
export function ClipExports({ clip }: { clip: FullClip }): ReactNode {
  const [shown, show] = useState<'cite' | 'export' | null>(null)
  const close = (): void => show(null)

  return (
    <div className="flex gap-2">
      <Button
        icon={Download}
        title="Export this video's clips"
        className="flex-1"
        onClick={() => show('export')}
      >
        Export clips
      </Button>
      <Button icon={BookOpen} className="flex-1" onClick={() => show('cite')}>
        Cite in a style
      </Button>
      {shown === 'cite' && <CiteDialog clip={clip} onClose={close} />}
      {shown === 'export' && <ExportDialog source={clipsOf.video(clip.video)} onClose={close} />}
    </div>
  )
}
