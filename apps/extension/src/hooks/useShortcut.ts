import { useQuery } from '@tanstack/react-query'
import { browser } from 'wxt/browser'
import { firefox } from '@/services/firefox'

/** The keys that capture, such as "Alt+C". Blank if none are set, as when another extension has them. */
export function useShortcut(): string {
  const { data: commands } = useQuery({
    queryKey: ['commands'],
    queryFn: () => browser.commands.getAll(),
    refetchOnWindowFocus: true
  })
  return commands?.find(({ name }) => name === 'capture')?.shortcut ?? ''
}

export async function openShortcutSettings(): Promise<void> {
  if (firefox) await firefox.commands.openShortcutSettings()
  else await browser.tabs.create({ url: 'chrome://extensions/shortcuts' })
}
