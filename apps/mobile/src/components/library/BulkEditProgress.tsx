import { useBulkEditProgress } from '@cuepin/features/selection'
import type { ReactNode } from 'react'
import { Modal } from 'react-native-paper'
import { ProgressRow } from '@/components/exports/ProgressRow'
import { Overlay, Rows } from '@/components/ui'

/** Covers the screen while many clips are moved, deleted or restored. Mount it once. */
export function BulkEditProgress(): ReactNode {
  const progress = useBulkEditProgress()
  if (!progress) return null
  return (
    <Overlay>
      <Modal visible dismissable={false} contentContainerStyle={{ margin: 24 }}>
        <Rows>
          <ProgressRow {...progress} />
        </Rows>
      </Modal>
    </Overlay>
  )
}
