import { defineContentScript } from 'wxt/utils/define-content-script'
import { YOUTUBE_PAGES } from '@/messages/youtubePages'
import { startWatchPage } from '@/watchPage/watchPage'
import '@/watchPage/watchPage.css'

export default defineContentScript({
  matches: [YOUTUBE_PAGES],
  runAt: 'document_end',
  main: startWatchPage
})
