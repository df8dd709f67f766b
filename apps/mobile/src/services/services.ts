import type { DownloadThumbnail, LookUpTitle } from '@cuepin/core'
import type { Session, SessionState } from '@cuepin/session'
import { createContext, use, type ComponentType } from 'react'
import { useStore } from 'zustand'
import type { Capture } from '@/capture/capture'
import type { Build } from '@/config/build'
import type { NoteEditorProps } from '@/lib/noteEditorProtocol'
import type { PlayerProps } from '@/lib/playerProtocol'
import type { DeviceFlagsStore } from '@/stores/deviceFlags'
import type { Browser } from './browser'
import type { Clipboard } from './clipboard'
import type { Files } from './files'
import type { Shares } from './shares'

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
  /** Tells when the app comes on screen and when it leaves. Returns the function that unsubscribes. */
  onVisibilityChange: (listener: (isVisible: boolean) => void) => () => void
  Player: ComponentType<PlayerProps>
  NoteEditor: ComponentType<NoteEditorProps>
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = use(ServicesContext)
  if (!services) throw new Error('useServices needs a ServicesContext above it')
  return services
}

export function useSessionState(): SessionState {
  return useStore(useServices().session.store)
}
