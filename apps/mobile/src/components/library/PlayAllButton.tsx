import type { PagedList } from '@cuepin/features'
import { reelRoute } from '@cuepin/features/reel'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Button, type ButtonProps } from '@/components/ui'

interface PlayAllButtonProps extends Pick<ButtonProps, 'variant'> {
  list: PagedList<unknown>
}

/** Heads a list that has clips, and plays them one after another. */
export function PlayAllButton({ list, variant }: PlayAllButtonProps): ReactNode {
  if (!list.items?.length) return null
  return (
    <Button
      label="Play all"
      icon="play"
      variant={variant}
      className="px-gutter pb-3"
      onPress={() => router.navigate(reelRoute(list.query))}
    />
  )
}
