import type { Session, StoredLibrary } from '@cuepin/session'
import type { SessionAction } from './useSessionAction.ts'

export const WELCOME = {
  headline: 'Keep the moment you are watching',
  aboutNotes: 'Add a note, a board and a summary',
  signIn: 'Sign in / Create account'
}

export const SERVER_FIELD = { label: 'Server address', placeholder: 'https://cuepin.example.org' }

/** What Welcome says about a library whose sign-in has ended, and the way to be rid of it. */
export function describeKeptLibrary(
  library: StoredLibrary,
  session: Session
): { message: string; erase: SessionAction } {
  return {
    message: `The library of ${library.email} is still on this device.`,
    erase: {
      label: 'Erase it',
      run: () => session.eraseKeptLibrary(library),
      confirmation: {
        title: 'Erase this library?',
        message: `What has synced stays on ${library.serverUrl}. Drafts, and changes that had not synced, are lost. To keep them, sign in instead.`,
        confirmLabel: 'Erase from this device'
      }
    }
  }
}
