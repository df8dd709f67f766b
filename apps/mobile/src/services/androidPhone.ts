import { connectBackend, createTitleLookUp, downloadPicture } from '@cuepin/backend-client'
import { thumbnailLink } from '@cuepin/core'
import type { Network } from '@cuepin/library'
import type { YouTubeConnection } from '@cuepin/session'
import { sendWith } from '@cuepin/youtube/send'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'
import { AppState } from 'react-native'
import { createStore } from 'zustand'
import { androidDevice } from '@/capture/androidDevice'
import { TentapEditor } from '@/components/note/TentapEditor'
import { YouTubePlayer } from '@/components/player/YouTubePlayer'
import { build } from '@/config/build'
import { androidBrowser } from './browser'
import { expoClipboard } from './clipboard'
import { expoCrypto } from './crypto'
import { androidDatabases } from './databases'
import { androidFiles } from './files'
import { androidShares } from './shares'
import type { Phone } from './startServices'

export function createAndroidPhone(): Phone {
  return {
    build,
    sessionServices: {
      // Android blocks plain HTTP in a release, so such an address is refused early, with the reason.
      allowsPlainHttp: () => __DEV__,
      connect: connectBackend,
      network: watchNetwork(),
      youtube: youtubeConnection,
      secrets: { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync },
      databases: androidDatabases,
      crypto: expoCrypto
    },
    captureDevice: androidDevice,
    flagStorage: AsyncStorage,
    onVisibilityChange,
    lookUpTitle: createTitleLookUp(),
    thumbnailLink,
    downloadThumbnail: (youtubeVideoId) => downloadPicture(thumbnailLink(youtubeVideoId)),
    browser: androidBrowser,
    clipboard: expoClipboard,
    files: androidFiles,
    shares: androidShares,
    Player: YouTubePlayer,
    NoteEditor: TentapEditor
  }
}

function watchNetwork(): Network {
  const online = createStore<boolean>(() => true)
  // `isInternetReachable` would be wrong, since a server at home can be reached with no internet.
  const update = ({ isConnected = true }: NetworkState): void => online.setState(isConnected)

  addNetworkStateListener(update)
  void getNetworkStateAsync().then(update)
  return { isOnline: online.getState, subscribe: online.subscribe }
}

function onVisibilityChange(listener: (isVisible: boolean) => void): () => void {
  // The state 'active' would be wrong, since it also comes when the bubble wakes React Native.
  const shown = AppState.addEventListener('focus', () => listener(true))
  // 'blur' would be wrong, since it also comes in a split screen, where the app stays in view.
  const hidden = AppState.addEventListener('change', (state) => {
    if (state === 'background') listener(false)
  })
  return () => {
    shown.remove()
    hidden.remove()
  }
}

// Metro inlines the setting and drops the dead branch, so a build that says "off" has no youtubei.js.
const youtubeConnection: YouTubeConnection | null =
  process.env.EXPO_PUBLIC_YOUTUBE_ACCESS === 'off'
    ? null
    : {
        language: () => new Intl.DateTimeFormat().resolvedOptions().locale,
        load: async () => {
          const { createYouTube } = await import('@cuepin/youtube')
          return createYouTube(sendWith(fetch))
        }
      }
