import { connectBackend, createTitleLookUp, downloadPicture } from '@cuepin/backend-client'
import { thumbnailLink } from '@cuepin/core'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'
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
import { onAndroidVisibilityChange } from './visibility'
import { youtubeConnection } from './youtube'

export function createAndroidPhone(): Phone {
  return {
    build,
    sessionServices: {
      // Android blocks plain HTTP in a release build. Refusing the address says why.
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
    onVisibilityChange: onAndroidVisibilityChange,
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
