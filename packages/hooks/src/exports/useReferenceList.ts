import { countOf, referenceFile, referenceList, type StyledText } from '@cuepin/core'
import { readAllClips } from '@cuepin/library'
import { useEffect, useMemo } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import type { ClipSource } from './clipSource.ts'
import { describeMissingDetails } from './missingDetails.ts'
import type { Outlets } from './outlets.ts'
import { useCitationStyle, type StyleChoice } from './useCitationStyle.ts'
import { useLongWork, type Progress } from './useLongWork.ts'

const REFERENCES_SHOWN = 10

export interface ReferenceList extends StyleChoice {
  progress: Progress | null
  problem: string | null
  /** Empty until the clips are read. */
  references: StyledText[]
  /** "12 references". */
  heading: string
  /** The top of the list, with a line that counts the rest. */
  shown: StyledText[]
  hint: string | null
  save: () => void
}

export function useReferenceList({ title, query }: ClipSource, outlets: Outlets): ReferenceList {
  const { library } = useAccount()
  const { style, chooseStyle } = useCitationStyle()
  const {
    start,
    progress,
    problem,
    result: clips
  } = useLongWork((_: void, steps) =>
    readAllClips(library, query, steps.measure('Reading your clips…'))
  )
  useEffect(() => start(), [start])

  const references = useMemo(() => referenceList(clips ?? [], style), [clips, style])
  const hidden = references.length - REFERENCES_SHOWN
  const rest = hidden > 0 ? [[{ text: `… and ${countOf(hidden, 'more', 'more')}` }]] : []

  return {
    style,
    chooseStyle,
    progress,
    problem,
    references,
    heading: countOf(references.length, 'reference'),
    shown: [...references.slice(0, REFERENCES_SHOWN), ...rest],
    hint: describeMissingDetails(clips ?? []),
    save: () =>
      void outlets.saveFile(referenceFile(references, style, title)).catch(outlets.showError)
  }
}
