import { countOf } from '@cuepin/core'
import type { Session } from '@cuepin/session'
import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'

export interface SignOut {
  /** Signs out at once if everything is synced, and otherwise opens the question. */
  signOutOrAsk: () => Promise<void>
  question: {
    isOpen: boolean
    title: string
    message: string
    cancelLabel: string
    onCancel: () => void
  }
}

export function useSignOut(session: Pick<Session, 'signOut'>): SignOut {
  const { library } = useAccount()
  const [unsynced, setUnsynced] = useState(0)

  return {
    signOutOrAsk: async () => {
      const { pending, failed } = await library.sync.unsynced()
      if (pending + failed > 0) setUnsynced(pending + failed)
      else await session.signOut()
    },
    question: {
      isOpen: unsynced > 0,
      title: 'Sign out before syncing?',
      message: `Signing out removes your library from this device, along with ${countOf(unsynced, 'change')} that the server does not have yet.`,
      cancelLabel: 'Stay signed in',
      onCancel: () => setUnsynced(0)
    }
  }
}
