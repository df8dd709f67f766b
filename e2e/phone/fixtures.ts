import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { startTestServer } from '@cuepin/server/test/testServer'
import { test as base, expect } from '@playwright/test'

/** The real server on a database of its own, and the preview in front of it, on free ports. */
export const test = base.extend({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const previewUrl = `http://localhost:${await freePort()}`
      const server = await startTestServer({
        env: { EXTRA_RETURN_ADDRESSES: `${previewUrl}/sign-in-return` }
      })
      const preview = startPreview(new URL(previewUrl).port, server.url)
      try {
        await expect(() => fetch(previewUrl)).toPass({ timeout: 240_000 })
        await provide({ server, previewUrl })
      } finally {
        // The minus addresses the process group, which holds Metro's and Tailwind's workers too.
        process.kill(-preview.pid)
        await server.close()
      }
    },
    { scope: 'worker', timeout: 300_000 }
  ],

  context: async ({ context }, provide) => {
    await context.route(/ytimg\.com|youtube\.com/, (route) => route.abort())
    await provide(context)
  }
})

function startPreview(port, serverUrl) {
  return spawn('npm', ['run', 'dev', '--', '--port', port], {
    cwd: join(import.meta.dirname, '../../dev/preview'),
    env: { ...process.env, CI: '1', EXPO_PUBLIC_SERVER_URL: serverUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true
  })
}

async function freePort() {
  const listener = createServer().listen(0)
  await once(listener, 'listening')
  const { port } = listener.address()
  await once(listener.close(), 'close')
  return port
}
