import { browser } from 'wxt/browser'
import { firefox } from './firefox'

const HANDED_OVER = 'routeForPanel'

export function isInPanel(): boolean {
  return location.pathname === '/sidepanel.html'
}

/** Works only in direct answer to a click. */
export function openPanel(windowId: number = browser.windows.WINDOW_ID_CURRENT): Promise<void> {
  return firefox ? firefox.sidebarAction.open() : browser.sidePanel.open({ windowId })
}

/** Opens the side panel at a route, from the library's tab. */
export function handOverToPanel(route: string): Promise<void> {
  localStorage.setItem(HANDED_OVER, route)
  return openPanel()
}

/** Has the panel follow `handOverToPanel`, whether it was open already or is just opening. */
export function onHandOver(navigate: (route: string) => void): void {
  async function take(): Promise<void> {
    // Each window can have a panel, and the click came from the one in front.
    const { focused } = await browser.windows.getCurrent()
    const route = localStorage.getItem(HANDED_OVER)
    if (!route || !focused) return
    localStorage.removeItem(HANDED_OVER)
    navigate(route)
  }

  addEventListener('storage', () => void take())
  void take()
}
