import { browser } from 'wxt/browser'
import { defineBackground } from 'wxt/utils/define-background'
import { openHome } from '@/background/home'
import { linkOpenVideos } from '@/background/linkOpenVideos'
import { publishNews } from '@/background/publishNews'
import { servePages } from '@/background/servePages'
import { serveWatchPages } from '@/background/serveWatchPages'
import { sessionServices } from '@/background/sessionServices'
import { syncWhileVisible } from '@/background/syncWhileVisible'
import { openPanel } from '@/services/panel'

export default defineBackground({
  type: 'module',
  main() {
    const home = openHome(sessionServices)
    servePages(home)
    serveWatchPages(home)
    linkOpenVideos(home)
    publishNews(home)
    syncWhileVisible(home)
    browser.action.onClicked.addListener(({ windowId }) => void openPanel(windowId))

    // The browser ends an idle background, retry timers and all. The alarm sends what was left.
    void browser.alarms.create('sync', { periodInMinutes: 5 })
    browser.alarms.onAlarm.addListener(() => void home.session.resume())
    browser.runtime.onStartup.addListener(() => void home.session.resume())
  }
})
