import { browser, type Browser } from 'wxt/browser'
import { VISIBLE_PAGE } from '@/messages/visiblePages'
import type { Home } from './home'
import { isOwnPage } from './senders'

/** Keeps sync live for as long as any of Cuepin's pages is in view. */
export function syncWhileVisible({ session }: Home): void {
  const pages = new Set<Browser.runtime.Port>()

  function update(): void {
    session.store.getState().account?.library.sync.setVisible(pages.size > 0)
  }

  session.store.subscribe(update)
  browser.runtime.onConnect.addListener((page) => {
    if (page.name !== VISIBLE_PAGE || !isOwnPage(page.sender)) return
    pages.add(page)
    // Only a message that has a listener counts as activity.
    page.onMessage.addListener(() => {})
    page.onDisconnect.addListener(() => {
      pages.delete(page)
      update()
    })
    update()
  })
}
