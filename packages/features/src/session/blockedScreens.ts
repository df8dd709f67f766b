import type { BlockedPhase, Session } from '@cuepin/session'
import type { SessionAction } from './useSessionAction.ts'

export const SIGN_OUT_ANYWAY = 'Sign out anyway'

/** What shows in place of the library, beside the session's notice, which has the cause. */
export interface BlockedScreen {
  title: string
  message: string
  actions: SessionAction[]
}

export const BLOCKED_SCREENS: Record<BlockedPhase, (session: Session) => BlockedScreen> = {
  deleting: (session) => ({
    title: 'Deleting your account',
    message: 'Cuepin keeps trying until the server confirms it, and allows no edits until then.',
    actions: [
      { label: 'Try now', run: session.resume },
      {
        label: 'Erase this device only',
        run: session.signOut,
        confirmation: {
          title: 'Erase this device only?',
          message:
            'Cuepin stops trying. If the server comes back, your account and clips are still on it, until you sign in and delete them.',
          confirmLabel: 'Erase this device'
        }
      }
    ]
  }),

  damaged: (session) => ({
    title: 'Your library cannot be read',
    message:
      'Cuepin can download everything that had synced. The damaged file stays on this device until you sign out.',
    actions: [{ label: 'Download it again', run: session.downloadAgain }, signOut(session)]
  }),

  unopened: (session) => ({
    title: 'Your library did not open',
    message: 'It is still on this device, and you are still signed in.',
    actions: [{ label: 'Try again', run: session.resume }, signOut(session)]
  }),

  otherAccount: (session) => ({
    title: 'Keep the earlier library?',
    message:
      'This device holds the library of an earlier account with your address. That account was deleted, or its server lost it.',
    actions: [
      { label: 'Add it to this account', run: () => session.settleEarlierLibrary('add') },
      {
        label: 'Erase it',
        run: () => session.settleEarlierLibrary('erase'),
        confirmation: {
          title: 'Erase the earlier library?',
          message: 'The server has no copy of it, so this cannot be undone.',
          confirmLabel: 'Erase from this device'
        }
      }
    ]
  })
}

function signOut(session: Session): SessionAction {
  return {
    label: 'Sign out',
    run: session.signOut,
    confirmation: {
      title: 'Sign out?',
      message:
        'Signing out removes your library from this device, along with any drafts and changes that the server does not have.',
      confirmLabel: SIGN_OUT_ANYWAY
    }
  }
}
