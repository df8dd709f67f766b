import { useAccount } from '../account/AccountProvider.tsx'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import { describeOverruled } from './deletionWording.ts'

export interface OverruledNotice {
  message: string
  dismiss: () => Promise<void>
}

/** Says which of this device's deletions did not stand, until the person dismisses it. */
export function useOverruledDeletions(): OverruledNotice | null {
  const { sync } = useAccount().library
  const { data: message } = useLibraryQuery(['overruledDeletions'], async ({ clips }) => {
    const overruled = await sync.overruledDeletions()
    const [firstId] = overruled.clipIds
    return describeOverruled(overruled, firstId ? await clips.get(firstId) : null)
  })
  return message ? { message, dismiss: () => sync.dismissOverruledDeletions() } : null
}
