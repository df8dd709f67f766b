import type { Backend } from '@cuepin/backend-client'
import { ACCOUNT_DELETED, describeError, storageFaultOf, type ApiError } from '@cuepin/core'
import { Mutex } from 'async-mutex'
import { debounce } from 'es-toolkit'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { openAccount, type Account } from './account.ts'
import { parseServerAddress } from './serverAddress.ts'
import { storedSecret, type SessionServices } from './services.ts'
import { STARTING, type Session, type SessionState } from './sessionState.ts'
import { createSignIn, credentialsSchema, type Credentials, type SignInReturn } from './signIn.ts'
import { createStoredLibraries, type StoredLibrary } from './storedLibraries.ts'

const DELETION_RETRY_MS = 10_000
const DELETION_DONE = 'This account has been deleted.'
const ENDED_BEFORE_DELETION =
  'Your account was not deleted, because your sign-in had ended. Sign in to delete it.'
const ERASED_HERE_ONLY =
  'Your library is off this device, but your account was not deleted. Sign in to delete it.'

export function createSession(services: SessionServices): Session {
  const store = createStore(() => ({ ...STARTING, serverUrl: services.defaultServerUrl }))
  const savedCredentials = storedSecret(services, 'credentials', credentialsSchema)
  const chosenServer = storedSecret(services, 'serverUrl', z.string())
  const libraries = createStoredLibraries(services)
  const signIn = createSignIn(services)
  const retryDeletionLater = debounce(() => void sendDeletion(), DELETION_RETRY_MS)
  // Changes of phase run one at a time, so that a sign-out cannot overtake the opening of a library.
  const transitions = new Mutex()
  const transition = (step: () => Promise<void>): Promise<void> => transitions.runExclusive(step)
  const isIn = (phase: SessionState['phase']): boolean => store.getState().phase === phase
  let credentials: Credentials | null = null

  async function start(): Promise<void> {
    services.network.subscribe(() => void sendDeletion())
    try {
      store.setState({ serverUrl: (await chosenServer.get()) ?? services.defaultServerUrl })
      const saved = await savedCredentials.get()
      if (saved) await openWith(saved)
      else store.setState({ phase: 'signedOut', keptLibraries: await libraries.list() })
    } catch (error) {
      await closeAccount('signedOut', describeError(error))
    }
    void sendDeletion()
  }

  async function finishSignIn(link: SignInReturn): Promise<void> {
    if (credentials) return
    try {
      const granted = await signIn.finish(link)
      await savedCredentials.set(granted)
      await openWith(granted)
    } catch (error) {
      // The screen that began the sign-in may have closed, so the next one says what happened.
      store.setState({ notice: describeError(error), offersRetry: true })
      throw error
    }
  }

  async function openWith(signedIn: Credentials): Promise<void> {
    credentials = signedIn
    store.setState({ serverUrl: signedIn.serverUrl, offersRetry: false, keptLibraries: [] })
    if (signedIn.deletionRequestedAt) await closeAccount('deleting')
    else await openLibraryOf(signedIn).catch(blockLibrary)
  }

  async function openLibraryOf(signedIn: Credentials): Promise<void> {
    const stored = await libraries.find(signedIn)
    const account = await openAccount(services, {
      user: signedIn.user,
      backend: connect(signedIn),
      sqlite: await libraries.open(stored),
      onDamage: (error) => void ifStillCurrent(signedIn, () => blockLibrary(error))
    })
    if (belongsToOtherAccount(stored, account)) {
      await account.library.close()
      return closeAccount('otherAccount')
    }
    // If a full disk refuses this, the library is still of use, and the next launch records it.
    await libraries.save({ ...stored, userId: signedIn.user.id }).catch(() => {})
    store.setState({ phase: 'signedIn', account, notice: null })
    account.library.sync.start()
    account.library.missingTitles.start(services.lookUpTitle)
    account.youtube.start()
  }

  function blockLibrary(error: unknown): Promise<void> {
    const isDamaged = storageFaultOf(error)?.kind === 'damaged'
    return closeAccount(isDamaged ? 'damaged' : 'unopened', describeError(error))
  }

  function connect(signedIn: Credentials): Backend {
    const onUnauthorized = (error: ApiError): void =>
      void ifStillCurrent(signedIn, () => endRefusedSignIn(error))
    return services.connect({
      serverUrl: signedIn.serverUrl,
      token: signedIn.token,
      onUnauthorized
    })
  }

  /** For the outcome of a call, which may arrive after its sign-in has ended. */
  function ifStillCurrent({ token }: Credentials, step: () => Promise<void>): Promise<void> {
    return transition(async () => {
      if (credentials?.token === token) await step()
    })
  }

  async function closeAccount(
    phase: SessionState['phase'],
    notice: string | null = null
  ): Promise<void> {
    const { account } = store.getState()
    store.setState({ phase, account: null, notice })
    account?.youtube.stop()
    // A damaged or full file may refuse even this, which must not hold the person here.
    await account?.library.close().catch(() => {})
  }

  async function endSignIn(library: 'keep' | 'erase', notice: string | null): Promise<void> {
    const ended = credentials
    credentials = null
    retryDeletionLater.cancel()
    await closeAccount('signedOut', notice)
    // The token goes last, so a restart in between cannot leave a library that nobody will erase.
    if (ended && library === 'erase') await libraries.erase(await libraries.find(ended))
    await savedCredentials.remove()
    store.setState({ offersRetry: library === 'keep', keptLibraries: await libraries.list() })
  }

  function endRefusedSignIn(error: ApiError): Promise<void> {
    if (error.code === ACCOUNT_DELETED) return endSignIn('erase', error.message)
    return endSignIn('keep', isIn('deleting') ? ENDED_BEFORE_DELETION : error.message)
  }

  async function signOut(): Promise<void> {
    if (!credentials) return
    // Signing out works offline too. The token is forgotten here, and expires on the server.
    const { auth } = connect(credentials)
    auth.signOut().catch(() => {})
    await endSignIn('erase', isIn('deleting') ? ERASED_HERE_ONLY : null)
  }

  async function requestDeletion(): Promise<void> {
    if (!credentials) return
    const deleting = { ...credentials, deletionRequestedAt: Date.now() }
    await savedCredentials.set(deleting)
    await openWith(deleting)
  }

  // Not a transition, so that a server that hangs cannot hold up erasing this device.
  async function sendDeletion(): Promise<void> {
    const deleting = credentials
    if (!deleting || !isIn('deleting')) return
    try {
      await connect(deleting).account.remove()
      await ifStillCurrent(deleting, () => endSignIn('erase', DELETION_DONE))
    } catch (error) {
      if (!isIn('deleting')) return
      store.setState({ notice: describeError(error) })
      retryDeletionLater()
    }
  }

  async function openAgain(): Promise<void> {
    if (credentials && isIn('unopened')) await openWith(credentials)
  }

  async function downloadAgain(): Promise<void> {
    if (!credentials || !isIn('damaged')) return
    const stored = await libraries.find(credentials)
    await libraries.save({ ...stored, userId: null, damagedFiles: stored.damagedFiles + 1 })
    await openWith(credentials)
  }

  async function settleEarlierLibrary(choice: 'add' | 'erase'): Promise<void> {
    if (!credentials || !isIn('otherAccount')) return
    const stored = await libraries.find(credentials)
    if (choice === 'erase') await libraries.erase(stored)
    else await libraries.save({ ...stored, userId: credentials.user.id })
    await openWith(credentials)
  }

  async function eraseKeptLibrary(library: StoredLibrary): Promise<void> {
    if (credentials) return
    await libraries.erase(library)
    store.setState({ notice: null, keptLibraries: await libraries.list() })
  }

  return {
    store,
    start: () => transition(start),
    chooseServer: async (address) => {
      const serverUrl = parseServerAddress(address, services.allowsPlainHttp)
      await chosenServer.set(serverUrl)
      store.setState({ serverUrl, notice: null })
    },
    beginSignIn: (redirectUri) => signIn.begin(store.getState().serverUrl, redirectUri),
    finishSignIn: (link) => transition(() => finishSignIn(link)),
    resume: async () => {
      if (isIn('unopened')) await transition(openAgain)
      else if (isIn('deleting')) await sendDeletion()
      else await store.getState().account?.library.sync.run()
    },
    signOut: () => transition(signOut),
    deleteAccount: () => transition(requestDeletion).then(sendDeletion),
    downloadAgain: () => transition(downloadAgain),
    settleEarlierLibrary: (choice) => transition(() => settleEarlierLibrary(choice)),
    eraseKeptLibrary: (library) => transition(() => eraseKeptLibrary(library))
  }
}

function belongsToOtherAccount({ userId }: StoredLibrary, { user, library }: Account): boolean {
  if (userId) return userId !== user.id
  // Nothing records whose it is. If it last synced before this account was made, it is another's.
  const { lastSyncedAt } = library.sync.status.getState()
  return lastSyncedAt !== null && lastSyncedAt < user.createdAt
}
