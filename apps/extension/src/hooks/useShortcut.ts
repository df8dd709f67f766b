import { useQuery } from '@tanstack/react-query'
import { browser } from 'wxt/browser'
import { firefox } from '@/services/firefox'
import { readOwnShortcut } from '@/services/shortcut'

/** The keys that capture. */
export function useShortcut(): string {
  const { data: ownShortcut } = useQuery({
    queryKey: ['ownShortcut'],
    queryFn: readOwnShortcut,
    refetchOnWindowFocus: true
  })
  return ownShortcut || 'Alt+C'
}

export async function openShortcutSettings(): Promise<void> {
  if (firefox) await firefox.commands.openShortcutSettings()
  else await browser.tabs.create({ url: 'chrome://extensions/shortcuts' })
}
