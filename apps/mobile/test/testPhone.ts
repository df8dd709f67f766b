import { textOfFile } from '@cuepin/core'
import { createMemoryDevice } from '@cuepin/dev/memoryDevice'
import { behindNetwork } from '@cuepin/dev/phone/behindNetwork'
import { createStandInPhone } from '@cuepin/dev/phone/standInPhone'
import { createFakeYouTube } from './fakeYouTube'

/** A phone whose storage is in memory. It outlives the app, so a test can start the app again. */
export function createTestPhone(server) {
  const standIns = createStandInPhone()
  const { network } = standIns
  const { files: databases, ...device } = createMemoryDevice()
  const flags = new Map()
  const youtube = createFakeYouTube()
  let copied = ''

  return {
    ...standIns,
    databases,
    youtube,
    build: {
      version: '1.2.3',
      serverUrl: 'https://cuepin.example.org',
      supportUrl: 'https://cuepin.example.org/support',
      docsUrl: 'https://git.example.org/cuepin/docs'
    },
    browser: {
      signInReturnUrl: 'cuepin://sign-in-return',
      openSignIn: jest.fn(async () => {}),
      openPage: jest.fn(async () => {}),
      openLink: jest.fn(async () => {})
    },
    clipboard: { copy: async (text) => void (copied = text), paste: async () => copied },
    files: {
      write: jest.fn(async (file) => ({
        name: file.name,
        mimeType: file.mimeType,
        text: await textOfFile(file)
      })),
      share: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      saveToFolder: jest.fn(async () => true),
      open: jest.fn(),
      pick: jest.fn(async () => null)
    },
    flagStorage: {
      getItem: async (key) => flags.get(key) ?? null,
      setItem: async (key, value) => flags.set(key, value),
      removeItem: async (key) => flags.delete(key)
    },
    sessionServices: {
      ...device,
      network,
      youtube: { load: async () => youtube, language: () => 'en' },
      allowsPlainHttp: () => false,
      connect: (connection) => behindNetwork(server.connect(connection), network)
    }
  }
}
