import { countOf, formatRange, videoTitle, type FullClip } from '@cuepin/core'
import type { OverruledDeletions } from '@cuepin/library'
import { useAccount } from '../account/AccountProvider.tsx'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'

export interface OverruledNotice {
  message: string
  dismiss: () => Promise<void>
}

/** Names what was deleted here but came back because another device changed it, until dismissed. */
export function useOverruledDeletions(): OverruledNotice | null {
  const { sync } = useAccount().library
  const { data: message } = useLibraryQuery(['overruledDeletions'], async ({ clips }) => {
    const overruled = await sync.overruledDeletions()
    const [firstId] = overruled.clipIds
    return describeOverruled(overruled, firstId ? await clips.get(firstId) : null)
  })
  return message ? { message, dismiss: () => sync.dismissOverruledDeletions() } : null
}

/** One clip or board is named, and several are counted. */
function describeOverruled(
  { clipIds, boardNames }: OverruledDeletions,
  firstClip: FullClip | null
): string | null {
  const subjects: string[] = []
  if (boardNames.length === 1) subjects.push(`the board “${boardNames[0]}”`)
  if (boardNames.length > 1) subjects.push(countOf(boardNames.length, 'board'))
  if (clipIds.length === 1 && firstClip) {
    subjects.push(`the clip at ${formatRange(firstClip)} of “${videoTitle(firstClip.video)}”`)
  }
  if (clipIds.length > 1) subjects.push(countOf(clipIds.length, 'clip'))
  if (subjects.length === 0) return null

  const outcome = clipIds.length + boardNames.length === 1 ? 'it, so it is' : 'them, so they are'
  return `You deleted ${subjects.join(' and ')}, but another device changed or restored ${outcome} back.`
}
