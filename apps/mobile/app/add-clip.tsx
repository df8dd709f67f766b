import { idSchema, parseVideoLink } from '@cuepin/core'
import { attempt } from 'es-toolkit'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { AddClip } from '@/components/addClip/AddClip'

type Params = { sharedLink?: string; title?: string; boardId?: string }

export default function AddClipScreen(): ReactNode {
  const { sharedLink = '', title = '', boardId } = useLocalSearchParams<Params>()
  const [, shared] = attempt(() => parseVideoLink(sharedLink))
  return (
    <AddClip shared={shared} title={title} boardId={idSchema.safeParse(boardId).data ?? null} />
  )
}
