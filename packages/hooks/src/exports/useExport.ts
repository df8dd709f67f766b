import {
  countOf,
  describeError,
  exportClips,
  needsOneVideo,
  type ExportFormat,
  type TextFile
} from '@cuepin/core'
import { readAllClips, type ClipQuery, type Library } from '@cuepin/library'
import { isSubset } from 'es-toolkit'
import { useAccount } from '../account/AccountProvider.tsx'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import type { ClipSource } from './clipSource.ts'
import type { Outlets } from './outlets.ts'
import { useLongWork, type Progress } from './useLongWork.ts'

const FORMATS: { format: ExportFormat; name: string; purpose: string }[] = [
  {
    format: 'markdown',
    name: 'Markdown',
    purpose: 'For Obsidian or Notion'
  },
  { format: 'csv', name: 'CSV', purpose: 'For a spreadsheet' },
  {
    format: 'losslessCut',
    name: 'LosslessCut segments',
    purpose: 'For cutting your own video file'
  },
  { format: 'timeList', name: 'List of times', purpose: 'For a description or comment' }
]

export interface FormatChoice {
  format: ExportFormat
  name: string
  /** What the format is for, or why these clips cannot have it. */
  detail: string
  isAvailable: boolean
  progress: Progress | null
  save: () => void
  /** Only for a format that is meant to be pasted. */
  copy?: () => void
}

export interface Exporting {
  /** "12 clips from one video". */
  summary: string
  choices: FormatChoice[]
  problem: string | null
}

/** Nothing is saved or copied if the component is gone by the time that the file is made. */
export function useExport(
  { title, query }: ClipSource,
  outlets: Outlets,
  onDone: () => void
): Exporting {
  const { library } = useAccount()
  const { data: extent, error } = useLibraryQuery(['extent', query], () => extentOf(library, query))
  const writing = useLongWork(async (format: ExportFormat, steps) => {
    const clips = await readAllClips(library, query, steps.measure('Reading your clips…'))
    await steps.begin('Writing the file…')
    return exportClips(clips, format, title)
  })

  function write(format: ExportFormat, deliver: (file: TextFile) => Promise<void>): void {
    if (writing.progress) return
    writing.start(format, {
      onSuccess: (file) => {
        onDone()
        deliver(file).catch(outlets.showError)
      }
    })
  }

  async function copyTimes({ text }: TextFile): Promise<void> {
    await outlets.copy(text)
    outlets.showToast('List of times copied')
  }

  const choices = FORMATS.map(({ format, name, purpose }) => {
    const hasTooManyVideos = needsOneVideo(format) && extent?.hasSeveralVideos
    const isAvailable = extent?.clipCount !== 0 && !hasTooManyVideos
    return {
      format,
      name,
      detail: hasTooManyVideos ? 'Only for clips of a single video' : purpose,
      isAvailable,
      progress: writing.input === format ? writing.progress : null,
      save: () => write(format, outlets.saveFile),
      copy: isAvailable && format === 'timeList' ? () => write(format, copyTimes) : undefined
    }
  })

  return {
    summary: extent ? describeExtent(extent) : 'Counting the clips…',
    choices,
    problem: error ? describeError(error) : writing.problem
  }
}

interface Extent {
  clipCount: number
  hasSeveralVideos: boolean
}

/** Reads only ids, so the choices show at once however many clips there are. */
async function extentOf({ clips }: Library, query: ClipQuery): Promise<Extent> {
  const ids = await clips.ids(query)
  const first = ids[0] ? await clips.get(ids[0]) : null
  const ofFirstVideo = first ? await clips.ids({ videoId: first.videoId }) : []
  return { clipCount: ids.length, hasSeveralVideos: !isSubset(ofFirstVideo, ids) }
}

function describeExtent({ clipCount, hasSeveralVideos }: Extent): string {
  if (clipCount === 0) return 'There are no clips to export yet.'
  return `${countOf(clipCount, 'clip')} from ${hasSeveralVideos ? 'several videos' : 'one video'}`
}
