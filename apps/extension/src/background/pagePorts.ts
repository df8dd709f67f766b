import type { Session } from '@cuepin/session'
import { debounce } from 'es-toolkit/compat'
import { browser, type Browser } from 'wxt/browser'
import { VISIBLE_PAGE_PORT, type SessionView, type StateUpdate } from '@/messages/ports'
import type { BackgroundState, Topic } from './backgroundState'
import { isOwnPage } from './servePages'

// A sync that is over sooner than this is never shown, or the status would flicker at each edit.
const SYNC_STATUS_DELAY_MS = 400

/** Keeps every open page up to date. */
export function publishUpdates(background: BackgroundState): void {
  const pages = new Set<Browser.runtime.Port>()
  const post = (update: StateUpdate): void => pages.forEach((page) => page.postMessage(update))

  async function publish(...topics: Topic[]): Promise<void> {
    // If the library cannot be read, the page still opens, and each of its reads says so.
    const account = await background.getAccount().catch(() => null)
    if (account && topics.includes('sync')) {
      post({ type: 'sync', state: account.library.sync.status.getState() })
    }
    if (account && topics.includes('card')) {
      post({ type: 'card', state: account.moments.store.getState() })
    }
    if (account && topics.includes('drafts')) post({ type: 'draftsChanged' })
    if (account && topics.includes('library')) post({ type: 'libraryChanged' })
    // This goes last, because a page draws its screens as soon as it knows who is signed in.
    if (topics.includes('session')) {
      post({ type: 'session', state: sessionView(background.session) })
    }
  }

  const publishAll = (): void => void publish('sync', 'card', 'drafts', 'library', 'session')
  const publishSync = debounce(() => void publish('sync'), SYNC_STATUS_DELAY_MS, {
    maxWait: SYNC_STATUS_DELAY_MS
  })

  background.onChange((topic) => {
    if (topic === 'session') publishAll()
    else if (topic === 'sync') publishSync()
    else void publish(topic)
  })

  browser.runtime.onConnect.addListener((page) => {
    if (!isOwnPage(page.sender)) return page.disconnect()
    if (page.name === VISIBLE_PAGE_PORT) return
    pages.add(page)
    page.onDisconnect.addListener(() => pages.delete(page))
    publishAll()
  })
}

function sessionView({ store }: Session): SessionView {
  const { account, ...state } = store.getState()
  return { ...state, user: account?.user ?? null }
}

/** Keeps sync live for as long as any of Cuepin's pages is in view. */
export function syncWhileVisible({ session }: BackgroundState): void {
  const pages = new Set<Browser.runtime.Port>()

  function update(): void {
    session.store.getState().account?.library.sync.setVisible(pages.size > 0)
  }

  session.store.subscribe(update)
  browser.runtime.onConnect.addListener((page) => {
    if (page.name !== VISIBLE_PAGE_PORT || !isOwnPage(page.sender)) return
    pages.add(page)
    // The page's heartbeat keeps the background running only if something listens for it.
    page.onMessage.addListener(() => {})
    page.onDisconnect.addListener(() => {
      pages.delete(page)
      update()
    })
    update()
  })
}
