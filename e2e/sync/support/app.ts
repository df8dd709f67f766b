import { hash, randomUUID } from 'node:crypto'
import { mkdtemp, readdir, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { connectBackend } from '@cuepin/backend-client'
import { openNodeSqlite } from '@cuepin/dev/nodeSqlite'
import { createSwitchableNetwork } from '@cuepin/dev/switchableNetwork'
import { createSession } from '@cuepin/session'
import { onTestFinished } from 'vitest'
import { addClipTo, notesIn } from './device.ts'

/** A whole installation: a session, its secrets, and a folder for the libraries of those who sign in. */
export async function installApp(server) {
  const folder = await mkdtemp(join(tmpdir(), 'cuepin-'))
  const secrets = new Map()
  const network = createSwitchableNetwork()
  const session = createSession({
    defaultServerUrl: server.url,
    allowsPlainHttp: () => true,
    network,
    // The sign-in page has tests of its own. Here the code that it returns is the person's address.
    connect: (connection) => {
      const backend = connectBackend(connection)
      return { ...backend, auth: { ...backend.auth, exchange: ({ code }) => server.signIn(code) } }
    },
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key)
    },
    databases: {
      open: async (name) => openNodeSqlite(join(folder, name)),
      remove: (name) => rm(join(folder, name))
    },
    crypto: { randomUUID, sha256Base64: async (text) => hash('sha256', text, 'base64') }
  })
  const state = session.store.getState
  onTestFinished(async () => {
    await state().account?.library.close()
    await rm(folder, { recursive: true })
  })
  await session.start()

  return {
    session,
    state,
    network,
    signIn: async (email) => {
      await session.beginSignIn('cuepin://sign-in-return')
      await session.finishSignIn({
        code: email,
        state: JSON.parse(secrets.get('signInAttempt')).state
      })
      await session.resume()
    },
    addClip: (note) => addClipTo(state().account.library, note),
    notes: () => notesIn(state().account.library),
    files: () => readdir(folder)
  }
}
