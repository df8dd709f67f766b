import type { StoreApi } from 'zustand/vanilla'
import type { Account } from './account.ts'
import type { SignInReturn } from './signIn.ts'
import type { StoredLibrary } from './storedLibraries.ts'

/** Someone is signed in, but their library cannot be used until this is settled. */
export type BlockedPhase =
  /** The account's deletion waits for the server. */
  | 'deleting'
  /** The library's file is damaged. */
  | 'damaged'
  /** The library did not open for another reason, such as a full disk. */
  | 'unopened'
  /** The library here belongs to an earlier account with the same address. */
  | 'otherAccount'

export interface SessionState {
  phase: 'starting' | 'signedOut' | 'signedIn' | BlockedPhase
  /** Null in every phase but 'signedIn'. */
  account: Account | null
  serverUrl: string
  /** Why the person is signed out or blocked. */
  notice: string | null
  /** Signing in again would put right what the notice reports. */
  offersRetry: boolean
  /** While signed out: the libraries that wait on this device for their next sign-in. */
  keptLibraries: StoredLibrary[]
}

export interface Session {
  store: StoreApi<SessionState>
  /** Opens the library of whoever was signed in, and starts its sync. */
  start: () => Promise<void>
  /** Takes an address as typed. Only while signed out. */
  chooseServer: (address: string) => Promise<void>
  /** Gives the address of the page to open. */
  beginSignIn: (redirectUri: string) => Promise<string>
  /** Safe to call twice with one link, which Android can deliver twice. */
  finishSignIn: (link: SignInReturn) => Promise<void>
  /** For a return to the foreground: syncs, or tries a waiting deletion or the opening again. */
  resume: () => Promise<void>
  /** Removes the library from this device. Ask first if any of it is unsynced or unsaved. */
  signOut: () => Promise<void>
  deleteAccount: () => Promise<void>
  /** While 'damaged': fills a new file from the server, and leaves the damaged one where it is. */
  downloadAgain: () => Promise<void>
  /** While 'otherAccount': sends the earlier account's library to this account, or erases it. */
  settleEarlierLibrary: (choice: 'add' | 'erase') => Promise<void>
  eraseKeptLibrary: (library: StoredLibrary) => Promise<void>
}

export const STARTING: SessionState = {
  phase: 'starting',
  account: null,
  serverUrl: '',
  notice: null,
  offersRetry: false,
  keptLibraries: []
}

export function isBlocked(phase: SessionState['phase']): phase is BlockedPhase {
  return phase !== 'starting' && phase !== 'signedOut' && phase !== 'signedIn'
}
