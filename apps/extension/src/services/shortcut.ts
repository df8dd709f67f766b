import { browser } from 'wxt/browser'
import { messages } from '@/messages/messages'
import { findFrontTab } from './youtubeTabs'

/** The keys that the person has set in the browser in place of Alt+C. Blank if there are none. */
export async function readCustomShortcut(): Promise<string> {
  const commands = await browser.commands.getAll()
  return commands.find(({ name }) => name === 'capture')?.shortcut ?? ''
}

/** For the side panel, which has the keyboard while the video plays beside it. */
export async function captureInFrontTab(): Promise<void> {
  const tab = await findFrontTab()
  if (tab) await messages.sendMessage('capture', undefined, tab.id)
}
