import { countOf, watchLink, type ClipList, type ListedClip, type LookUpTitle } from '@cuepin/core'
import { importClips, planImport } from '@cuepin/library'
import { useEffect, useMemo, useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import { asBulkWrite } from '../account/followLibrary.ts'
import { useLinkedVideo, type LinkedVideo } from '../links/useLinkedVideo.ts'
import type { Toasts } from '../platformActions.ts'
import { undoWithProgress } from '../selection/bulkEdit.ts'
import { useLongWork, type Progress } from '../useLongWork.ts'
import { previewTabs, type PreviewItem, type PreviewTab } from './previewRows.ts'

interface PreviewOptions extends Toasts {
  list: ClipList
  firstBoardId: string | null
  lookUpTitle: LookUpTitle
  onImported: (boardId: string | null) => void
}

export interface ImportPreviewState {
  /** The link field. Null if the list has several videos and every clip names its own. */
  link: {
    text: string
    type: (text: string) => void
    hint: string | undefined
    problem: string | null
  } | null
  video: LinkedVideo
  boardId: string | null
  chooseBoard: (boardId: string | null) => void
  tabs: PreviewTab[]
  tab: PreviewTab['value']
  chooseTab: (tab: PreviewTab['value']) => void
  /** Says what the chosen tab lists. */
  explanation: string
  items: PreviewItem[]
  progress: Progress | null
  problem: string | null
  /** "Import 12 clips". */
  confirmLabel: string
  canConfirm: boolean
  confirm: () => void
}

/** The second step of an import. Nothing changes until it is confirmed. */
export function useImportPreview(options: PreviewOptions): ImportPreviewState {
  const { list, lookUpTitle } = options
  const { library } = useAccount()
  const { onlyVideoId, lacksVideo } = useMemo(() => videosNamedIn(list), [list])
  const [linkText, setLinkText] = useState(onlyVideoId ? watchLink(onlyVideoId) : '')
  const [boardId, chooseBoard] = useState(options.firstBoardId)
  const [chosenTab, chooseTab] = useState<PreviewTab['value']>('new')
  const [hasTriedToConfirm, setHasTriedToConfirm] = useState(false)
  const video = useLinkedVideo(linkText, lookUpTitle)
  const hasLinkField = lacksVideo || onlyVideoId !== null
  const needsLink = hasLinkField && !video.link

  const planning = useLongWork((youtubeVideoId: string | null, reporter) => {
    const clips = list.clips.map((clip) =>
      onlyVideoId || hasNoVideo(clip) ? { ...clip, youtubeVideoId } : clip
    )
    return planImport(library, clips, reporter.trackStep('Comparing with your library…'))
  })
  const { start: plan, reset: stopPlanning } = planning
  const linkedId = video.link?.videoId ?? null
  useEffect(() => {
    plan(linkedId)
    return stopPlanning
  }, [plan, stopPlanning, linkedId])

  const newClips = planning.result?.newClips ?? []
  const importing = useLongWork(async (_: void, reporter) => {
    try {
      const onProgress = reporter.trackStep('Importing…')
      const undo = await asBulkWrite(() => importClips(library, newClips, boardId, onProgress))
      options.showUndo(`${countOf(newClips.length, 'clip')} imported`, () => undoWithProgress(undo))
    } catch (error) {
      if (reporter.signal.aborted) options.showToast('Import cancelled. No clips were added.')
      throw error
    }
  })
  // Leaving the screen cancels the import, since its progress and its Cancel would be out of sight.
  const cancelOnUnmount = importing.reset
  useEffect(() => cancelOnUnmount, [cancelOnUnmount])

  function confirm(): void {
    setHasTriedToConfirm(true)
    // Just after the link has changed, the plan is still the one for the link before.
    const isPlanStale = planning.input !== linkedId
    if (needsLink || isPlanStale || newClips.length === 0 || importing.progress) return
    importing.start(undefined, { onSuccess: () => options.onImported(boardId) })
  }

  const tabs = planning.result ? previewTabs(planning.result, list.unreadLines) : []
  const shown = tabs.find(({ value }) => value === chosenTab) ?? tabs[0]

  // Planning starts by itself and restarts with each new link, so it offers no Cancel.
  const planningProgress = planning.progress && { ...planning.progress, cancel: undefined }
  const linkProblem = hasTriedToConfirm && needsLink ? 'Add the link to the video first' : null
  const link = {
    text: linkText,
    type: setLinkText,
    hint: lacksVideo ? 'The list does not say which video its times are from.' : undefined,
    problem: linkText || hasTriedToConfirm ? video.problem : null
  }
  return {
    link: hasLinkField ? link : null,
    video,
    boardId,
    chooseBoard,
    tabs,
    tab: shown?.value ?? chosenTab,
    chooseTab,
    explanation: shown?.explanation ?? '',
    items: shown?.items ?? [],
    progress: importing.progress ?? planningProgress,
    problem: importing.problem ?? planning.problem ?? linkProblem,
    confirmLabel:
      newClips.length > 0 ? `Import ${countOf(newClips.length, 'clip')}` : 'Nothing new to import',
    canConfirm: newClips.length > 0,
    confirm
  }
}

/** A title alone names a video, because Cuepin's own exports can hold clips that have no link. */
function hasNoVideo({ youtubeVideoId, title }: ListedClip): boolean {
  return youtubeVideoId === null && title === undefined
}

function videosNamedIn({ clips }: ClipList): { onlyVideoId: string | null; lacksVideo: boolean } {
  const firstId = clips[0]?.youtubeVideoId ?? null
  const isOneVideo = clips.every(({ youtubeVideoId }) => youtubeVideoId === firstId)
  return { onlyVideoId: isOneVideo ? firstId : null, lacksVideo: clips.some(hasNoVideo) }
}
