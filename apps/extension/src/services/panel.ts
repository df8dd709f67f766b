import { browser } from 'wxt/browser'
import { firefox } from './firefox'

const ROUTE_KEY = 'routeForPanel'

export function isInPanel(): boolean {
  return location.pathname === '/sidepanel.html'
}

/** Works only in direct answer to a click. */
export function openPanel(windowId: number = browser.windows.WINDOW_ID_CURRENT): Promise<void> {
  return firefox ? firefox.sidebarAction.open() : browser.sidePanel.open({ windowId })
}

/** Opens the side panel at a route, from the library's tab. */
export function openPanelAt(route: string): Promise<void> {
  localStorage.setItem(ROUTE_KEY, route)
  return openPanel()
}

/** Has the panel follow `openPanelAt`, whether it was open already or is just opening. */
export function onPanelRoute(navigate: (route: string) => void): void {
  async function take(): Promise<void> {
    // Each window can have a panel, and the click came from the one in front.
    const { focused } = await browser.windows.getCurrent()
    const route = localStorage.getItem(ROUTE_KEY)
    if (!route || !focused) return
    localStorage.removeItem(ROUTE_KEY)
    navigate(route)
  }

  addEventListener('storage', () => void take())
  void take()
}
