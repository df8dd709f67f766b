import { browser, type Browser } from 'wxt/browser'
import { VISIBLE_PAGE_PORT } from '@/messages/ports'
import type { BackgroundState } from './backgroundState'
import { isOwnPage } from './senders'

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
