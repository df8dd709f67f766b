import { randomUUID } from 'node:crypto'
import { noteFromText } from '@cuepin/core'
import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { createSwitchableNetwork } from '@cuepin/dev/switchableNetwork'
import { standInSummarizer } from '@cuepin/dev/server/standInSummarizer'
import { createStandInYouTube } from '@cuepin/dev/youtube/standInYouTube'
import { openLibrary } from '@cuepin/library'
import { startTestServer } from '@cuepin/server/test/testServer'
import { test as base } from '@playwright/test'
import { launchDesktop, openPanel, signIn } from './desktop.ts'
import { lecture, serveEndpoints, standInForYouTube, watch } from './youtube.ts'

export { expect } from '@playwright/test'

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  server: async ({}, provide) => {
    const server = await startTestServer({ summarizer: standInSummarizer })
    await provide(server)
    await server.close()
  },

  /** The search, player and captions behind the stand-in watch page. */
  // eslint-disable-next-line no-empty-pattern -- as above
  youtubeApi: ({}, provide) => provide(createStandInYouTube()),

  // It depends on the server only so that the browser is closed before the server is.
  context: async ({ server: _, youtubeApi }, provide) => {
    const context = await launchDesktop()
    await standInForYouTube(context)
    await serveEndpoints(context, youtubeApi)
    await provide(context)
    await context.close()
  },

  /** The same person's other device. */
  phone: async ({ server }, provide) => {
    const phone = await openPhone(server)
    await provide(phone)
    await phone.library.close()
  },

  /** The side panel, signed in. */
  panel: async ({ context, server, phone }, provide) => {
    const panel = await openPanel(context)
    await signIn(panel, server, phone.user.email)
    await provide(panel)
  },

  /** A tab that plays the lecture. It depends on the panel, through which the browser signs in. */
  youtube: async ({ context, panel: _ }, provide) => provide(await watch(context, lecture))
})

async function openPhone(server) {
  const { user, backend } = await server.signIn()
  const library = await openLibrary({
    sqlite: openNodeSqlite(),
    api: backend.sync,
    network: createSwitchableNetwork(),
    newId: randomUUID
  })

  return {
    user,
    backend,
    library,
    /** Saves a clip and syncs. `text` becomes its note. */
    clip: async ({ text = '', startMs = 60_000, ...fields } = {}) => {
      const usual = { video: lecture, endMs: startMs + 30_000, boardId: null, source: 'bubble' }
      await library.clips.add({ ...usual, startMs, note: noteFromText(text), ...fields })
      await library.sync.run()
    },
    /** Syncs, and gives every clip, the newest first. */
    clips: async () => {
      await library.sync.run()
      return library.clips.list({})
    }
  }
}

export const rowsOf = (page) => page.getByRole('list', { name: 'Clips' }).getByRole('listitem')
export const button = (within, name) => within.getByRole('button', { name, exact: true })

/** Two clicks with no time between them for the page to draw, as on a busy computer. */
export function clickTwiceAtOnce(locator) {
  return locator.evaluate((element) => {
    element.click()
    element.click()
  })
}
