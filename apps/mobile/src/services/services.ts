import type { DownloadThumbnail, LookUpTitle } from '@cuepin/core'
import type { Session } from '@cuepin/session'
import { createContext, use, type ComponentType } from 'react'
import type { Capture } from '@/capture/capture'
import type { NoteEditorProps } from '@/components/note/noteEditorProtocol'
import type { PlayerProps } from '@/components/player/playerProtocol'
import type { Build } from '@/config/build'
import type { DeviceFlagsStore } from '@/stores/deviceFlags'
import type { Browser } from './browser'
import type { Clipboard } from './clipboard'
import type { Files } from './files'
import type { Shares } from './shares'
import type { OnVisibilityChange } from './visibility'

/** All that the screens and the bubble need from the phone. An entry point hands it in. */
export interface Services {
  build: Build
  session: Session
  capture: Capture
  flags: DeviceFlagsStore
  lookUpTitle: LookUpTitle
  thumbnailLink: (youtubeVideoId: string) => string
  downloadThumbnail: DownloadThumbnail
  browser: Browser
  clipboard: Clipboard
  files: Files
  shares: Shares
  onVisibilityChange: OnVisibilityChange
  Player: ComponentType<PlayerProps>
  NoteEditor: ComponentType<NoteEditorProps>
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = use(ServicesContext)
  if (!services) throw new Error('useServices needs a ServicesContext above it')
  return services
}
