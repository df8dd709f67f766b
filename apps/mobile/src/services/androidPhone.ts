import { connectBackend, createTitleLookUp, downloadPicture } from '@cuepin/backend-client'
import { thumbnailLink } from '@cuepin/core'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'
import { AppState } from 'react-native'
import { androidDevice } from '@/capture/androidDevice'
import { TentapEditor } from '@/components/note/TentapEditor'
import { YouTubePlayer } from '@/components/player/YouTubePlayer'
import { build } from '@/config/build'
import { androidBrowser } from './browser'
import { expoClipboard } from './clipboard'
import { expoCrypto } from './crypto'
import { androidDatabases } from './databases'
import { androidFiles } from './files'
import { watchNetwork } from './network'
import { androidShares } from './shares'
import type { Phone } from './startServices'

export function createAndroidPhone(): Phone {
  return {
    build,
    sessionServices: {
      // Android blocks plain HTTP in a release build. Refusing the address says why.
      allowsPlainHttp: () => __DEV__,
      connect: connectBackend,
      network: watchNetwork(),
      secrets: { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync },
      databases: androidDatabases,
      crypto: expoCrypto
    },
    captureDevice: androidDevice,
    flagStorage: AsyncStorage,
    // Not 'change', which also fires each time the bubble wakes React Native over another app.
    onForeground: (listener) => AppState.addEventListener('focus', listener),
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
