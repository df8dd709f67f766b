import { browser } from 'wxt/browser'
import { firefox } from './firefox'

/** The keys that the person has set in the browser in place of Alt+C. Blank if there are none. */
export async function readCustomShortcut(): Promise<string> {
  const commands = await browser.commands.getAll()
  return commands.find(({ name }) => name === 'capture')?.shortcut ?? ''
}

export async function openShortcutSettings(): Promise<void> {
  if (firefox) await firefox.commands.openShortcutSettings()
  else await browser.tabs.create({ url: 'chrome://extensions/shortcuts' })
}
