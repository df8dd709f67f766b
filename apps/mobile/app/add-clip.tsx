import { idSchema, parseVideoLink, type VideoLink } from '@cuepin/core'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { AddClip } from '@/components/addClip/AddClip'

type Params = { sharedLink?: string; title?: string; boardId?: string }

export default function AddClipScreen(): ReactNode {
  const { sharedLink = '', title = '', boardId } = useLocalSearchParams<Params>()
  const shared = readSharedLink(sharedLink)
  return (
    <AddClip shared={shared} title={title} boardId={idSchema.safeParse(boardId).data ?? null} />
  )
}

/** Any app can open this route, so a link that names no video gives an empty form. */
function readSharedLink(text: string): VideoLink | null {
  try {
    return parseVideoLink(text)
  } catch {
    return null
  }
}
