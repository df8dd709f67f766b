import {
  exportClips,
  type ExportFormat,
  type ExportOptions,
  type FilePart,
  type OutputFile
} from '@cuepin/core'
import { streamClips, type ClipQuery } from '@cuepin/library'
import { useEffect } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import { useLongWork, type Progress, type ProgressReporter } from '../useLongWork.ts'

interface ExportJob extends ExportOptions {
  query: ClipQuery
  format: ExportFormat
  /** Saves, copies or shares the file. The clips are read only as it asks for the file's parts. */
  deliver: (file: OutputFile) => Promise<void>
}

interface ExportRun {
  /** Does nothing while another export is under way. */
  start: (job: ExportJob) => void
  progressOf: (format: ExportFormat) => Progress | null
  problem: string | null
}

/** Makes one file at a time. Closing the sheet or dialog cancels it. */
export function useExportRun(onDone: () => void): ExportRun {
  const { library } = useAccount()
  const work = useLongWork(({ query, format, deliver, ...options }: ExportJob, reporter) => {
    const clips = streamClips(library, query, reporter.trackStep('Writing your clips…'))
    const file = exportClips(clips, format, options)
    return deliver({ ...file, parts: untilCancelled(file.parts, reporter) })
  })
  const cancelOnUnmount = work.reset
  useEffect(() => cancelOnUnmount, [cancelOnUnmount])

  return {
    start: (job) => work.start(job, { onSuccess: onDone }),
    progressOf: (format) => (work.input?.format === format ? work.progress : null),
    problem: work.problem
  }
}

/** A Cancel can come after the last clip. Throwing then keeps the file from being saved. */
async function* untilCancelled(
  parts: OutputFile['parts'],
  reporter: ProgressReporter
): AsyncIterable<FilePart> {
  yield* parts
  reporter.throwIfCancelled()
}
