import { ACCOUNT_DELETED, describeError, type ApiError } from '@cuepin/core'
import { Mutex } from 'async-mutex'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { databaseName, openAccount, type Account } from './account.ts'
import { secretAt } from './secret.ts'
import { parseServerAddress } from './serverAddress.ts'
import type { SessionServices } from './services.ts'
import { createSignIn, credentialsSchema, type Credentials, type SignInReturn } from './signIn.ts'

export interface SessionState {
  /** While 'deleting', the account's deletion waits for the server and nothing may be edited. */
  phase: 'starting' | 'signedOut' | 'signedIn' | 'deleting'
  /** Null while starting or signed out. */
  account: Account | null
  serverUrl: string
  /** Why the person was signed out, or why their deletion is still waiting. */
  notice: string | null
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
  /** For a return to the foreground: syncs, or tries a waiting deletion again. */
  resume: () => Promise<void>
  /** Removes the library from this device. Ask first if any of it is unsynced. */
  signOut: () => Promise<void>
  deleteAccount: () => Promise<void>
}

const NOT_DELETED =
  'Your account was not deleted, because your sign-in had ended. Sign in to delete it.'

export function createSession(services: SessionServices): Session {
  const store = createStore<SessionState>(() => ({
    phase: 'starting',
    account: null,
    serverUrl: services.defaultServerUrl,
    notice: null
  }))
  const savedCredentials = secretAt(services, 'credentials', credentialsSchema)
  const chosenServer = secretAt(services, 'serverUrl', z.string())
  const signIn = createSignIn(services)
  const transitions = new Mutex()
  const inTurn = (step: () => Promise<void>): Promise<void> => transitions.runExclusive(step)

  async function start(): Promise<void> {
    try {
      store.setState({ serverUrl: (await chosenServer.get()) ?? services.defaultServerUrl })
      const credentials = await savedCredentials.get()
      if (credentials) await enter(credentials)
      else store.setState({ phase: 'signedOut' })
    } catch (error) {
      store.setState({ phase: 'signedOut', notice: describeError(error) })
    }
    services.network.subscribe(() => void inTurn(sendDeletion))
    void inTurn(sendDeletion)
  }

  async function finishSignIn(link: SignInReturn): Promise<void> {
    if (store.getState().account) return
    const credentials = await signIn.finish(link)
    await savedCredentials.set(credentials)
    await enter(credentials)
  }

  async function enter(credentials: Credentials): Promise<void> {
    const account: Account = await openAccount(services, credentials, (error) => {
      void inTurn(() => leaveRefused(account, error))
    })
    const phase = credentials.deletionRequestedAt ? 'deleting' : 'signedIn'
    store.setState({ phase, account, serverUrl: credentials.serverUrl, notice: null })
    if (phase === 'signedIn') account.library.sync.start()
  }

  async function leave(
    account: Account,
    library: 'keep' | 'erase',
    notice: string | null
  ): Promise<void> {
    const name = await databaseName(services, store.getState().serverUrl, account.user)
    store.setState({ phase: 'signedOut', account: null, notice })
    await account.library.close()
    // The token goes last, so a restart in between cannot leave a library that nobody will erase.
    if (library === 'erase') await services.databases.remove(name)
    await savedCredentials.remove()
  }

  async function leaveRefused(account: Account, error: ApiError): Promise<void> {
    const { phase, account: current } = store.getState()
    if (current !== account) return
    if (error.code === ACCOUNT_DELETED) await leave(account, 'erase', error.message)
    else await leave(account, 'keep', phase === 'deleting' ? NOT_DELETED : error.message)
  }

  async function signOut(): Promise<void> {
    const { account } = store.getState()
    if (!account) return
    // Signing out works offline too. The token is forgotten here, and expires on the server.
    account.backend.auth.signOut().catch(() => {})
    await leave(account, 'erase', null)
  }

  async function deleteAccount(): Promise<void> {
    const credentials = await savedCredentials.get()
    if (!credentials) return
    await savedCredentials.set({ ...credentials, deletionRequestedAt: Date.now() })
    store.getState().account?.library.sync.stop()
    store.setState({ phase: 'deleting' })
    await sendDeletion()
  }

  async function sendDeletion(): Promise<void> {
    const { phase, account } = store.getState()
    if (phase !== 'deleting' || !account) return
    store.setState({ notice: null })
    try {
      await account.backend.account.remove()
      await leave(account, 'erase', null)
    } catch (error) {
      store.setState({ notice: describeError(error) })
    }
  }

  return {
    store,
    start: () => inTurn(start),
    chooseServer: async (address) => {
      const serverUrl = parseServerAddress(address, services.allowsPlainHttp)
      await chosenServer.set(serverUrl)
      store.setState({ serverUrl, notice: null })
    },
    beginSignIn: (redirectUri) => signIn.begin(store.getState().serverUrl, redirectUri),
    finishSignIn: (link) => inTurn(() => finishSignIn(link)),
    resume: async () => {
      const { phase, account } = store.getState()
      await (phase === 'signedIn' ? account?.library.sync.run() : inTurn(sendDeletion))
    },
    signOut: () => inTurn(signOut),
    deleteAccount: () => inTurn(deleteAccount)
  }
}
