import { useQuery } from '@tanstack/react-query'
import { browser } from 'wxt/browser'
import { firefox } from '@/services/firefox'
import { readCustomShortcut } from '@/services/shortcut'

/** The keys that capture. */
export function useShortcut(): string {
  const { data: customShortcut } = useQuery({
    queryKey: ['customShortcut'],
    queryFn: readCustomShortcut,
    refetchOnWindowFocus: true
  })
  return customShortcut || 'Alt+C'
}

export async function openShortcutSettings(): Promise<void> {
  if (firefox) await firefox.commands.openShortcutSettings()
  else await browser.tabs.create({ url: 'chrome://extensions/shortcuts' })
}
