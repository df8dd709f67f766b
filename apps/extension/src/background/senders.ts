import { browser } from 'wxt/browser'

type Sender = chrome.runtime.MessageSender

/** False for a content script, whose address is that of the web page that it runs in. */
export function isOwnPage(sender: Sender | undefined): boolean {
  return sender?.url?.startsWith(`${location.origin}/`) ?? false
}

export function checkIsOwnPage(sender: Sender): void {
  if (!isOwnPage(sender)) throw new Error('Only Cuepin’s own pages may send this message')
}

export function tabOf(sender: Sender): number {
  return sender.tab?.id ?? browser.tabs.TAB_ID_NONE
}
