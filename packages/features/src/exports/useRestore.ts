import { readBackupFile, type Backup, type ChosenFile } from '@cuepin/core'
import { previewRestore, restoreBackup, type RestorePreview } from '@cuepin/library'
import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import { asBulkWrite } from '../account/followLibrary.ts'
import type { PlatformActions } from '../platformActions.ts'
import { useLongWork } from '../useLongWork.ts'
import {
  describeChanges,
  describeDeleted,
  describeRestored,
  type RestoreChange
} from './restoreWording.ts'
import type { DataTask } from './useBackup.ts'
import { useSyncFirst } from './useSyncFirst.ts'

const NOT_SYNCED =
  'Cuepin could not sync first, so these counts leave out what your other devices did since.'
const NOTHING_CHANGED = 'Nothing in your library was changed.'
const KEPT_SO_FAR = 'What was restored so far is kept. Choose the same file again to finish.'

export interface RestoreQuestion {
  title: string
  message: string
  changes: RestoreChange[]
  /** Null if none of the backup's clips or boards was deleted since. */
  bringBack: {
    title: string
    detail: string
    isOn: boolean
    onChange: (isOn: boolean) => void
  } | null
  warning: string | null
  /** False when the library has all of the backup, so that there is nothing to decide. */
  hasChoice: boolean
  canConfirm: boolean
  confirm: () => void
}

export interface Restoring extends DataTask {
  question: RestoreQuestion | null
  failure: { title: string; cause: string; advice: string } | null
  /** Ends the question or the failure. */
  dismiss: () => void
}

interface CheckedBackup {
  backup: Backup
  isSynced: boolean
  preview: RestorePreview
}

/** `start` picks and checks a file. Nothing changes until the question is confirmed. */
export function useRestore({ pickFile, showToast, showError }: PlatformActions): Restoring {
  const { library } = useAccount()
  const syncFirst = useSyncFirst()
  const [bringBackDeleted, setBringBackDeleted] = useState(false)

  const checking = useLongWork(async (file: ChosenFile, reporter): Promise<CheckedBackup> => {
    const backup = await readBackupFile(file, reporter.trackStep('Checking the file…'))
    // Sync first, so that a clip that another device deleted counts as deleted in the preview.
    const isSynced = await syncFirst.run(reporter)
    const comparing = reporter.trackStep('Comparing with your library…')
    return { backup, isSynced, preview: await previewRestore(library, backup, comparing) }
  })

  const restoring = useLongWork(async ({ backup, preview }: CheckedBackup, reporter) => {
    const onProgress = reporter.trackStep('Restoring. Keep Cuepin open…')
    await asBulkWrite(() => restoreBackup(library, backup, { bringBackDeleted }, onProgress))
    const outcome = describeRestored(preview, bringBackDeleted)
    showToast(outcome)
    return outcome
  })
  const progress =
    syncFirst.withSkip(checking.progress) ??
    (restoring.progress && { ...restoring.progress, cancel: stop })

  function stop(): void {
    restoring.reset()
    showToast(KEPT_SO_FAR)
  }

  function dismiss(): void {
    checking.reset()
    restoring.reset()
    setBringBackDeleted(false)
  }

  function start(): void {
    if (progress) return
    dismiss()
    pickFile(['.json']).then((file) => file && checking.start(file), showError)
  }

  function questionAbout(checked: CheckedBackup): RestoreQuestion {
    const { preview, isSynced } = checked
    const deleted = describeDeleted(preview)
    const hasChoice = preview.changesAnything || deleted !== null
    return {
      title: hasChoice ? 'Restore this backup?' : 'Nothing to restore',
      message: hasChoice
        ? 'Nothing is removed, and your newer edits stay.'
        : 'Your library already has everything in this backup.',
      changes: describeChanges(preview),
      bringBack: deleted && { ...deleted, isOn: bringBackDeleted, onChange: setBringBackDeleted },
      warning: isSynced ? null : NOT_SYNCED,
      hasChoice,
      canConfirm: preview.changesAnything || bringBackDeleted,
      confirm: () => {
        checking.reset()
        restoring.start(checked)
      }
    }
  }

  return {
    title: 'Restore',
    detail: restoring.result ?? 'Add the clips of a backup to your library',
    progress,
    start,
    question: checking.result ? questionAbout(checking.result) : null,
    failure: failureOf(checking.problem, restoring.problem),
    dismiss
  }
}

function failureOf(
  fileProblem: string | null,
  restoreProblem: string | null
): Restoring['failure'] {
  if (fileProblem) {
    return { title: 'Cannot restore this file', cause: fileProblem, advice: NOTHING_CHANGED }
  }
  if (restoreProblem) {
    return { title: 'The restore stopped', cause: restoreProblem, advice: KEPT_SO_FAR }
  }
  return null
}
