import { browser } from 'wxt/browser'
import { defineBackground } from 'wxt/utils/define-background'
import { createBackgroundState } from '@/background/backgroundState'
import { linkOpenVideos } from '@/background/linkOpenVideos'
import { publishUpdates, syncWhileVisible } from '@/background/pagePorts'
import { servePages } from '@/background/servePages'
import { serveWatchPages } from '@/background/serveWatchPages'
import { sessionServices } from '@/background/sessionServices'
import { openPanel } from '@/services/panel'

export default defineBackground({
  type: 'module',
  main() {
    const background = createBackgroundState(sessionServices)
    servePages(background)
    serveWatchPages(background)
    linkOpenVideos(background)
    publishUpdates(background)
    syncWhileVisible(background)
    browser.action.onClicked.addListener(({ windowId }) => void openPanel(windowId))

    // The browser stops an idle background, and with it the timers that retry a sync. This alarm
    // starts it again, so that unsent changes still go out.
    void browser.alarms.create('sync', { periodInMinutes: 5 })
    browser.alarms.onAlarm.addListener(() => void background.session.resume())
    browser.runtime.onStartup.addListener(() => void background.session.resume())
  }
})
