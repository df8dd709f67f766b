import type { PagedList } from '@cuepin/features'
import { reelRoute } from '@cuepin/features/reel'
import type { Selection } from '@cuepin/features/selection'
import type { LibraryClip } from '@cuepin/library'
import { router } from 'expo-router'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Button, type ButtonProps } from '@/components/ui'
import { ClipMenu, ClipMenuButton } from './ClipMenu'
import { ClipRow } from './ClipRow'
import { PagedRows, type PagedRowsProps } from './PagedRows'
import { selectableRow } from './selectableRow'

interface ClipListProps extends Pick<PagedRowsProps<LibraryClip>, 'list' | 'header' | 'empty'> {
  selection: Selection
  /** On a board's own screen, no row names the board. */
  hidesBoard?: boolean
  onTagPress: (tag: string) => void
}

export function ClipList({ selection, hidesBoard, onTagPress, ...rows }: ClipListProps): ReactNode {
  const [menuClip, setMenuClip] = useState<LibraryClip | null>(null)

  function renderClip(clip: LibraryClip): ReactElement {
    return (
      <ClipRow
        clip={clip}
        search={rows.list.query.search}
        hidesBoard={hidesBoard}
        onTagPress={selection.isActive ? () => selection.toggle(clip.id) : onTagPress}
        menuButton={
          !selection.isActive && <ClipMenuButton clip={clip} onPress={() => setMenuClip(clip)} />
        }
        {...selectableRow(selection, clip.id, () => router.navigate(`/clip/${clip.id}`))}
      />
    )
  }

  return (
    <>
      <PagedRows testID="clips" renderRow={renderClip} {...rows} />
      {menuClip && <ClipMenu clip={menuClip} leadsTo="video" onClose={() => setMenuClip(null)} />}
    </>
  )
}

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
