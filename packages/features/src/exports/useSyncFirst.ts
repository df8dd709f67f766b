import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import type { Progress, ProgressReporter } from '../useLongWork.ts'

const OFFER_SKIP_AFTER_MS = 3000

interface SyncFirst {
  /** Gives false if the sync failed or was skipped. Offline, it ends at once. */
  run: (reporter: ProgressReporter) => Promise<boolean>
  /** The work's progress, with Skip once the sync has taken a while. */
  withSkip: (progress: Progress | null) => Progress | null
}

/** A sync before a backup or a restore, so that either takes in what other devices did. */
export function useSyncFirst(): SyncFirst {
  const { sync } = useAccount().library
  const [offer, setOffer] = useState<Pick<Progress, 'skip'>>({})

  async function run({ showStep, signal, throwIfCancelled }: ProgressReporter): Promise<boolean> {
    await showStep('Syncing first…')
    let timer: ReturnType<typeof setTimeout> | undefined
    const skipped = new Promise<boolean>((resolve) => {
      const skip = (): void => resolve(false)
      timer = setTimeout(() => setOffer({ skip }), OFFER_SKIP_AFTER_MS)
      signal.addEventListener('abort', skip)
    })

    try {
      const isSynced = await Promise.race([sync.catchUp(), skipped])
      throwIfCancelled()
      return isSynced
    } finally {
      clearTimeout(timer)
      setOffer({})
    }
  }

  return { run, withSkip: (progress) => progress && { ...progress, ...offer } }
}
