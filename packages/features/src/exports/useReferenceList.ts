import {
  countOf,
  referenceFile,
  referenceList,
  videosOf,
  type ShownVideo,
  type StyledText
} from '@cuepin/core'
import { streamClips } from '@cuepin/library'
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import type { PlatformActions } from '../platformActions.ts'
import { useLongWork, type Progress } from '../useLongWork.ts'
import type { ClipSource } from './clipSource.ts'
import { describeMissingDetails } from './missingDetails.ts'
import { useCitationStyle, type StyleChoice } from './useCitationStyle.ts'

const REFERENCES_SHOWN = 10

export interface ReferenceList extends StyleChoice {
  progress: Progress | null
  problem: string | null
  /** "12 references". */
  heading: string
  /** The top of the list, with a line that counts the rest. Empty until the clips are read. */
  shown: StyledText[]
  hint: string | null
  /** The whole list in the chosen style, even while `shown` still has the style before. */
  getReferences: () => Promise<StyledText[]>
  save: () => void
}

export function useReferenceList(
  { title, query }: ClipSource,
  platform: PlatformActions
): ReferenceList {
  const { library } = useAccount()
  const queryClient = useQueryClient()
  const { style, chooseStyle } = useCitationStyle()

  const { start, reset, progress, problem, result } = useLongWork(async (_: void, reporter) => {
    const clips = streamClips(library, query, reporter.trackStep('Reading your clips…'))
    const videos: ShownVideo[] = []
    for await (const video of videosOf(clips)) videos.push(video)
    return videos
  })
  useEffect(() => {
    start()
    return reset
  }, [start, reset])

  const videos = result ?? []
  const listQuery = {
    queryKey: ['references', query, style],
    queryFn: () => referenceList(videos, style),
    staleTime: Infinity,
    structuralSharing: false
  }
  const { data: references = [] } = useQuery({
    ...listQuery,
    enabled: result !== undefined,
    placeholderData: keepPreviousData
  })
  const getReferences = (): Promise<StyledText[]> => queryClient.fetchQuery(listQuery)

  async function save(): Promise<void> {
    await platform.saveFile(referenceFile(await getReferences(), style, title))
  }

  const shown = references.slice(0, REFERENCES_SHOWN)
  const hiddenCount = references.length - shown.length
  if (hiddenCount > 0) shown.push([{ text: `… and ${countOf(hiddenCount, 'more', 'more')}` }])

  return {
    style,
    chooseStyle,
    // No Cancel button is drawn, because closing the sheet or dialog cancels the work.
    progress: progress && { ...progress, cancel: undefined },
    problem,
    heading: countOf(references.length, 'reference'),
    shown,
    hint: describeMissingDetails(videos),
    getReferences,
    save: () => void save().catch(platform.showError)
  }
}
