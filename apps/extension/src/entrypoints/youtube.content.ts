import { defineContentScript } from 'wxt/utils/define-content-script'
import { YOUTUBE_PAGES } from '@/messages/youtubePages'
import { startWatchPage } from '@/watchPage/watchPage'
import '@/watchPage/watchPage.css'

export default defineContentScript({
  matches: [YOUTUBE_PAGES],
  // To hold keys back from the player, its listener has to come before any of the page's.
  runAt: 'document_start',
  noScriptStartedPostMessage: true,
  main: startWatchPage
})
