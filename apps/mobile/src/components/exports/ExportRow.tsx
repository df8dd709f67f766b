import type { ClipSource } from '@cuepin/features/exports'
import { useState, type ReactNode } from 'react'
import { Row } from '@/components/ui'
import { ExportSheet } from './ExportSheet'

interface ExportRowProps {
  title: string
  detail?: string
  source: ClipSource
}

export function ExportRow({ source, ...row }: ExportRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Row icon="download" {...row} onPress={() => setIsOpen(true)} />
      <ExportSheet source={source} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  )
}
