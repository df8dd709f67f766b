import { countOf } from '@cuepin/core'
import type { Library } from '@cuepin/library'
import type { Session } from '@cuepin/session'
import { useMutation } from '@tanstack/react-query'
import { compact, delay } from 'es-toolkit'
import { useAccount } from '../account/AccountProvider.tsx'
import { SIGN_OUT_ANYWAY } from '../session/blockedScreens.ts'

export const DELETE_ACCOUNT = {
  buttonLabel: 'Delete account and data',
  title: 'Delete your account?',
  message:
    'Every clip, board, note and summary is erased from the server and from all your devices. This cannot be undone.',
  confirmLabel: 'Delete everything'
}

const LAST_SYNC_LIMIT_MS = 5000

export interface SignOut {
  /** Syncs one last time. Then it signs out if nothing would be lost, and otherwise asks. */
  signOutOrAsk: () => Promise<unknown>
  /** What is happening meanwhile. */
  status: string | null
  question: {
    isOpen: boolean
    title: string
    message: string
    cancelLabel: string
    confirmLabel: string
    onCancel: () => void
  }
}

export function useSignOut(session: Pick<Session, 'signOut'>): SignOut {
  const { library } = useAccount()
  const leaving = useMutation({
    mutationFn: async () => {
      const atRisk = await pushAndCountUnsaved(library)
      if (atRisk.changes + atRisk.drafts === 0) await session.signOut()
      return atRisk
    }
  })

  const { changes = 0, drafts = 0 } = leaving.data ?? {}
  const losses = compact([
    drafts > 0 && `${countOf(drafts, 'draft')} that you have not saved`,
    changes > 0 && `${countOf(changes, 'change')} that the server does not have yet`
  ])

  return {
    signOutOrAsk: () => leaving.mutateAsync(),
    status: leaving.isPending ? 'Sending your last changes…' : null,
    question: {
      isOpen: losses.length > 0,
      title: changes > 0 ? 'Sign out before syncing?' : 'Sign out before saving?',
      message: `Signing out removes your library from this device, along with ${losses.join(' and ')}.`,
      cancelLabel: 'Stay signed in',
      confirmLabel: SIGN_OUT_ANYWAY,
      onCancel: leaving.reset
    }
  }
}

/** Pushes what it can within the time limit, and counts what signing out would still lose. */
async function pushAndCountUnsaved({
  sync,
  drafts
}: Library): Promise<{ changes: number; drafts: number }> {
  async function countChanges(): Promise<number> {
    const { pending, failed } = await sync.unsynced()
    return pending + failed
  }

  if ((await countChanges()) > 0) await Promise.race([sync.flush(), delay(LAST_SYNC_LIMIT_MS)])
  return { changes: await countChanges(), drafts: (await drafts.list()).length }
}
