import { openMoments, type Moments } from '@cuepin/features/capture'
import { createSession, type Account, type Session, type SessionServices } from '@cuepin/session'

/** The signed-in account, with the moments that are waiting on its capture card. */
export interface OpenAccount extends Account {
  moments: Moments
}

/** The part of the state that has changed. */
export type Topic = 'session' | 'sync' | 'card' | 'drafts' | 'library'

/** The browser's one session, library and capture card, which every page and tab works on. */
export interface BackgroundState {
  session: Session
  /** Waits for start-up, since any message may be the one that woke the background. */
  getAccount: () => Promise<OpenAccount | null>
  onChange: (listener: (topic: Topic) => void) => void
}

export function createBackgroundState(services: SessionServices): BackgroundState {
  const session = createSession(services)
  const listeners: ((topic: Topic) => void)[] = []
  const announce = (topic: Topic): void => listeners.forEach((listener) => listener(topic))
  let current: Promise<OpenAccount> | null = null

  async function open(account: Account): Promise<OpenAccount> {
    const { library } = account
    const moments = await openMoments(library, services.crypto.randomUUID)
    library.subscribe(() => announce('library'))
    library.sync.status.subscribe(() => announce('sync'))
    library.drafts.store.subscribe(() => announce('drafts'))
    moments.store.subscribe(() => announce('card'))
    return { ...account, moments }
  }

  session.store.subscribe(({ account }, before) => {
    if (account !== before.account) current = account && open(account)
    announce('session')
  })
  const started = session.start()

  return {
    session,
    getAccount: async () => {
      await started
      return current
    },
    onChange: (listener) => listeners.push(listener)
  }
}
