import { connectBackend } from '@cuepin/backend-client'
import { YOUTUBE_HOME_LINK } from '@cuepin/core'
import { behindNetwork } from '@cuepin/dev/phone/behindNetwork'
import type { StandInPhone } from '@cuepin/dev/phone/standInPhone'
import { previewYouTube } from '@cuepin/dev/youtube/previewYouTube'
import { browserDatabases } from '@cuepin/extension/browserDatabases'
import type { Network } from '@cuepin/library'
import type { Browser } from '@cuepin/mobile/services/browser'
import { expoClipboard } from '@cuepin/mobile/services/clipboard'
import { expoCrypto } from '@cuepin/mobile/services/crypto'
import type { Files, WrittenFile } from '@cuepin/mobile/services/files'
import type { Phone } from '@cuepin/mobile/services/startServices'
import wasmUrl from '@journeyapps/wa-sqlite/dist/wa-sqlite-async.wasm'
import { getDocumentAsync } from 'expo-document-picker'
import { useYouTube } from './youtube'

const openTab = (url: string): Promise<void> => Promise.resolve(void open(url, '_blank'))

const openYouTubeApp = (): Promise<void> =>
  Promise.resolve(useYouTube.setState({ isInFront: true }))

const browser: Browser = {
  signInReturnUrl: `${location.origin}/sign-in-return`,
  // The sign-in page refuses to show in a frame, so the whole tab goes there and comes back.
  openSignIn: (url) => Promise.resolve(parent.location.assign(url)),
  openPage: openTab,
  openLink: (url) => (url === YOUTUBE_HOME_LINK ? openYouTubeApp() : openTab(url))
}

function download({ name, uri }: WrittenFile): Promise<void> {
  const link = Object.assign(document.createElement('a'), { href: uri, download: name })
  return Promise.resolve(link.click())
}

const files: Files = {
  write: async ({ name, mimeType, parts }) => {
    const written: BlobPart[] = []
    for await (const part of parts) written.push(part)
    return { name, mimeType, uri: URL.createObjectURL(new Blob(written, { type: mimeType })) }
  },
  share: download,
  shareText: (text) => Promise.resolve(alert(text)),
  saveToFolder: (file) => download(file).then(() => true),
  open: ({ name, uri }) => ({ name, size: 0, bytes: async () => (await fetch(uri)).bytes() }),
  pick: async () => (await getDocumentAsync()).assets?.[0]?.file ?? null
}

/** The parts of a phone for which a browser has something of its own. */
export function browserParts(network: Network): Omit<Phone, keyof StandInPhone> {
  return {
    build: {
      version: 'preview',
      serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:4000',
      supportUrl: '/dev/support',
      docsUrl: process.env.EXPO_PUBLIC_DOCS_URL
    },
    browser,
    files,
    clipboard: expoClipboard,
    flagStorage: localStorage,
    sessionServices: {
      network,
      youtube: {
        load: () => Promise.resolve(previewYouTube),
        language: () => navigator.language
      },
      allowsPlainHttp: () => true,
      connect: (connection) => behindNetwork(connectBackend(connection), network),
      crypto: expoCrypto,
      // expo-sqlite's build for browsers has no FTS5.
      databases: browserDatabases(wasmUrl),
      secrets: {
        get: (key) => Promise.resolve(localStorage.getItem(key)),
        set: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
        remove: (key) => Promise.resolve(localStorage.removeItem(key))
      }
    }
  }
}
