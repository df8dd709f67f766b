import { writeBackupFile } from '@cuepin/core'
import { createBackup } from '@cuepin/library'
import { useAccount } from '../account/AccountProvider.tsx'
import type { Outlets } from './outlets.ts'
import { useLongWork, type Progress } from './useLongWork.ts'

/** One row of Settings. */
export interface DataTask {
  title: string
  detail: string
  progress: Progress | null
  /** Does nothing while the task is under way. */
  start: () => void
}

export const EXPORT_EVERYTHING = {
  title: 'Export everything',
  detail: 'As Markdown, CSV and more'
}

export function useBackup({ saveFile, showError }: Outlets): DataTask {
  const { library } = useAccount()
  const { start, progress } = useLongWork(async (_: void, steps) => {
    // So that it holds what other devices saved. Offline, this ends at once.
    await steps.begin('Syncing first…')
    await library.sync.run()
    const backup = await createBackup(library, steps.measure('Reading your library…'))
    await steps.begin('Writing the file…')
    const file = writeBackupFile(backup)
    await saveFile({ ...file, parts: [file.text] })
  })

  return {
    title: 'Back up',
    detail: 'Your whole library in one file',
    progress,
    start: () => {
      if (!progress) start(undefined, { onError: showError })
    }
  }
}
