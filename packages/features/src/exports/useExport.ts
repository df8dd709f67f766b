import {
  countOf,
  describeError,
  FRAME_RATES,
  textOfFile,
  type ExportFormat,
  type OutputFile
} from '@cuepin/core'
import type { ClipQuery, Library } from '@cuepin/library'
import { useState } from 'react'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import type { PlatformActions } from '../platformActions.ts'
import type { Progress } from '../useLongWork.ts'
import type { ClipSource } from './clipSource.ts'
import { useExportRun } from './useExportRun.ts'

/** The formats under Export. The list of links and the web page are under Share. */
export type ToolFormat = Exclude<ExportFormat, 'linkList' | 'webPage'>

interface FormatDescription {
  format: ToolFormat
  name: string
  purpose: string
  /** The format has times and no titles. */
  needsOneVideo?: boolean
  /** The format has each video's clips together and by start, whatever a board's order is. */
  isGroupedByVideo?: boolean
}

const FORMATS: FormatDescription[] = [
  { format: 'markdown', name: 'Markdown', purpose: 'One document, for Notion or any editor' },
  {
    format: 'obsidian',
    name: 'Obsidian',
    purpose: 'A note for each video, in a zip',
    isGroupedByVideo: true
  },
  { format: 'csv', name: 'CSV', purpose: 'For a spreadsheet' },
  { format: 'zotero', name: 'Zotero', purpose: 'The videos, as CSL-JSON' },
  {
    format: 'timeline',
    name: 'Editing timeline',
    purpose: 'OpenTimelineIO, for Resolve or Kdenlive'
  },
  {
    format: 'losslessCut',
    name: 'LosslessCut segments',
    purpose: 'For cutting your own video file',
    needsOneVideo: true
  },
  {
    format: 'timeList',
    name: 'List of times',
    purpose: 'For a description or comment',
    needsOneVideo: true,
    isGroupedByVideo: true
  }
]

export const EXPORT_VIDEO_CLIPS = 'Export this video’s clips'

export const CHOOSE_FRAME_RATE = 'Frames per second in your project'

export interface FormatChoice {
  format: ToolFormat
  name: string
  /** What the format is for, or why these clips cannot have it. */
  detail: string
  isAvailable: boolean
  progress: Progress | null
  /** Saves the file. For a timeline, it first shows `frameRates`. */
  choose: () => void
  frameRates?: { name: string; save: () => void }[]
  /** Only for a format that is meant to be pasted. */
  copy?: () => void
}

export interface ExportChoices {
  /** "12 clips from one video". */
  summary: string
  choices: FormatChoice[]
  problem: string | null
}

export function useExport(
  { title, query }: ClipSource,
  platform: PlatformActions,
  onDone: () => void
): ExportChoices {
  const { data: counts, error } = useLibraryQuery(['exportCounts', query], (library) =>
    countClips(library, query)
  )
  const run = useExportRun(onDone)
  const [isAskingRate, setIsAskingRate] = useState(false)

  async function copyTimes(file: OutputFile): Promise<void> {
    await platform.copy(await textOfFile(file))
    platform.showToast('List of times copied')
  }

  function choiceOf(description: FormatDescription): FormatChoice {
    const { format, name, purpose, needsOneVideo, isGroupedByVideo } = description
    const inOrder: ClipQuery = isGroupedByVideo ? { ...query, sort: 'video' } : query
    const job = { format, title, query: inOrder, deliver: platform.saveFile }
    const hasTooManyVideos = needsOneVideo && counts?.hasSeveralVideos
    const choice: FormatChoice = {
      format,
      name,
      detail: hasTooManyVideos ? 'Only for clips of a single video' : purpose,
      isAvailable: counts?.clipCount !== 0 && !hasTooManyVideos,
      progress: run.progressOf(format),
      choose: () => run.start(job)
    }

    if (format === 'timeList' && choice.isAvailable) {
      choice.copy = () => run.start({ ...job, deliver: copyTimes })
    }
    if (format === 'timeline') choice.choose = () => setIsAskingRate(!isAskingRate)
    if (format === 'timeline' && isAskingRate) {
      choice.frameRates = FRAME_RATES.map((frameRate) => ({
        name: frameRate,
        save: () => run.start({ ...job, frameRate })
      }))
    }
    return choice
  }

  return {
    summary: counts ? describeCounts(counts) : 'Counting the clips…',
    choices: FORMATS.map(choiceOf),
    problem: error ? describeError(error) : run.problem
  }
}

interface ClipCounts {
  clipCount: number
  hasSeveralVideos: boolean
}

async function countClips({ clips }: Library, query: ClipQuery): Promise<ClipCounts> {
  const clipCount = await clips.count(query)
  const [first] = (await clips.page(query)).clips
  const ofFirstVideo = first ? await clips.count({ ...query, videoId: first.video.id }) : 0
  return { clipCount, hasSeveralVideos: ofFirstVideo < clipCount }
}

function describeCounts({ clipCount, hasSeveralVideos }: ClipCounts): string {
  if (clipCount === 0) return 'There are no clips to export yet.'
  return `${countOf(clipCount, 'clip')} from ${hasSeveralVideos ? 'several videos' : 'one video'}`
}
