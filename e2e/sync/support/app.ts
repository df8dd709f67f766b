import { connectBackend } from '@cuepin/backend-client'
import { createMemoryDevice } from '@cuepin/dev/memoryDevice'
import { createSwitchableNetwork } from '@cuepin/dev/switchableNetwork'
import { createSession } from '@cuepin/session'
import { onTestFinished } from 'vitest'
import { addClipTo, notesIn } from './device.ts'

/** A whole installation: a session, its secrets, and the libraries of those who sign in. */
export async function installApp(server) {
  const { files, ...storage } = createMemoryDevice()
  const network = createSwitchableNetwork()
  const session = createSession({
    ...storage,
    defaultServerUrl: server.url,
    lookUpTitle: async () => null,
    allowsPlainHttp: () => true,
    network,
    // The sign-in page has tests of its own. Here the code that it returns is the person's address.
    connect: (connection) => {
      const backend = connectBackend(connection)
      return { ...backend, auth: { ...backend.auth, exchange: ({ code }) => server.signIn(code) } }
    }
  })
  const state = session.store.getState
  onTestFinished(() => state().account?.library.close())
  await session.start()

  return {
    session,
    state,
    network,
    signIn: async (email) => {
      await session.beginSignIn('cuepin://sign-in-return')
      const [attempt] = JSON.parse(await storage.secrets.get('signInAttempts'))
      await session.finishSignIn({ code: email, state: attempt.state })
      await session.resume()
    },
    addClip: (note) => addClipTo(state().account.library, note),
    notes: () => notesIn(state().account.library),
    files: () => [...files.keys()]
  }
}
