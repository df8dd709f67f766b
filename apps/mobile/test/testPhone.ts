import { createHash, randomUUID } from 'node:crypto'
import { openNodeSqlite } from '../../../dev/nodeSqlite'
import { behindNetwork } from '../../../dev/phone/behindNetwork'
import { createStandInPhone } from '../../../dev/phone/standInPhone'

/** A phone whose storage is in memory. It outlives the app, so a test can start the app again. */
export function createTestPhone(server) {
  const standIns = createStandInPhone()
  const { network } = standIns
  const secrets = new Map()
  const flags = new Map()
  const databases = new Map()
  let copied = ''

  return {
    ...standIns,
    databases,
    build: {
      version: '1.2.3',
      serverUrl: 'https://cuepin.example.org',
      supportUrl: 'https://cuepin.example.org/support'
    },
    browser: {
      signInReturnUrl: 'cuepin://sign-in-return',
      openSignIn: jest.fn(async () => {}),
      openPage: jest.fn(async () => {}),
      openLink: jest.fn(async () => {})
    },
    clipboard: { copy: async (text) => void (copied = text), paste: async () => copied },
    files: { share: jest.fn(async () => {}), pick: jest.fn(async () => null) },
    flagStorage: {
      getItem: async (key) => flags.get(key) ?? null,
      setItem: async (key, value) => flags.set(key, value),
      removeItem: async (key) => flags.delete(key)
    },
    sessionServices: {
      network,
      allowsPlainHttp: () => false,
      connect: (connection) => behindNetwork(server.connect(connection), network),
      secrets: {
        get: async (key) => secrets.get(key) ?? null,
        set: async (key, value) => void secrets.set(key, value),
        remove: async (key) => void secrets.delete(key)
      },
      databases: {
        open: async (name) => {
          if (!databases.has(name)) databases.set(name, openNodeSqlite())
          // Closing a database in memory would erase it, which closing a file does not.
          return { ...databases.get(name), close: async () => {} }
        },
        remove: async (name) => void databases.delete(name)
      },
      crypto: {
        randomUUID,
        sha256Base64: async (text) => createHash('sha256').update(text).digest('base64')
      }
    }
  }
}
