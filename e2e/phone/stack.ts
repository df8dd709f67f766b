import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer, type AddressInfo } from 'node:net'
import { join } from 'node:path'
import { standInSummarizer } from '@cuepin/dev/server/standInSummarizer'
import { startTestServer, type TestServer } from '@cuepin/server/test/testServer'
import { expect } from '@playwright/test'

export interface Stack {
  server: TestServer
  previewUrl: string
}

/** Runs the work with the real server on a database of its own, and the preview in front of it. */
export async function withStack(
  work: (stack: Stack) => Promise<void>,
  expoOptions: string[] = []
): Promise<void> {
  const port = await freePort()
  const previewUrl = `http://localhost:${port}`
  const server = await startTestServer({
    env: { EXTRA_RETURN_ADDRESSES: `${previewUrl}/sign-in-return` },
    summarizer: standInSummarizer
  })
  const preview = spawn('npm', ['run', 'dev', '--', '--port', String(port), ...expoOptions], {
    cwd: join(import.meta.dirname, '../../dev/preview'),
    env: { ...process.env, CI: '1', EXPO_PUBLIC_SERVER_URL: server.url },
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true
  })

  try {
    await expect(() => fetch(previewUrl)).toPass({ timeout: 240_000 })
    await work({ server, previewUrl })
  } finally {
    // The minus addresses the process group, which holds Metro's and Tailwind's workers too.
    if (preview.pid) process.kill(-preview.pid)
    await server.close()
  }
}

async function freePort(): Promise<number> {
  const listener = createServer().listen(0)
  await once(listener, 'listening')
  const { port } = listener.address() as AddressInfo
  await once(listener.close(), 'close')
  return port
}
