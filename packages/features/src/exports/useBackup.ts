import { backUp } from '@cuepin/library'
import { useAccount } from '../account/AccountProvider.tsx'
import type { PlatformActions } from '../platformActions.ts'
import { useLongWork, type Progress } from '../useLongWork.ts'
import { useSyncFirst } from './useSyncFirst.ts'

/** One row of Settings. */
export interface DataTask {
  title: string
  detail: string
  progress: Progress | null
  /** Does nothing while the task is under way. */
  start: () => void
}

export interface BackingUp extends DataTask {
  /** Asked before a library that has never loaded is backed up. */
  question: {
    title: string
    message: string
    confirmLabel: string
    confirm: () => void
    cancel: () => void
  } | null
}

export const EXPORT_EVERYTHING = {
  title: 'Export everything',
  detail: 'As Markdown, CSV and more'
}

const NOT_LOADED = {
  title: 'Your library has not loaded',
  message:
    'This device has not finished its first sync, so a backup made now would lack the clips that are on your server.',
  confirmLabel: 'Back up what is here'
}

export function useBackup({ saveFile, showError }: PlatformActions): BackingUp {
  const { library } = useAccount()
  const syncFirst = useSyncFirst()

  const work = useLongWork(async ({ isConfirmed }: { isConfirmed: boolean }, reporter) => {
    // Once the person has confirmed the warning, the sync that just failed is not tried again.
    const isSynced = !isConfirmed && (await syncFirst.run(reporter))
    const hasLoaded = isSynced || library.sync.status.getState().lastSyncedAt !== null
    if (!hasLoaded && !isConfirmed) return 'notLoaded'

    await saveFile(backUp(library, reporter.trackStep('Writing the backup…')))
    return isSynced ? 'complete' : 'notSynced'
  })

  function start(isConfirmed: boolean): void {
    work.start({ isConfirmed }, { onError: showError })
  }

  return {
    title: 'Back up',
    detail:
      work.result === 'notSynced'
        ? 'Cuepin could not sync first, so that backup may lack what your other devices saved'
        : 'Your whole library in one file',
    progress: syncFirst.withSkip(work.progress),
    start: () => start(false),
    question:
      work.result === 'notLoaded'
        ? { ...NOT_LOADED, confirm: () => start(true), cancel: work.reset }
        : null
  }
}
