import type { AndroidCapture, Size } from '@cuepin/android-capture'
import { describeError, formatRange, type Settings } from '@cuepin/core'
import { openDrafts, type Draft, type Drafts, type Playback } from '@cuepin/hooks/capture'
import { UNDO_MS } from '@cuepin/library'
import type { Account } from '@cuepin/session'
import { createStore, type StoreApi } from 'zustand'
import type { DeviceFlagsStore } from '@/stores/deviceFlags'
import type { CaptureDevice } from './device'
import type { KeepAwake } from './keepAwake'
import { readPlayback } from './playback'

export const TOAST_MS = 2500

export interface Toast {
  kind: 'saved' | 'removed' | 'refused'
  text: string
  undo?: () => void
}

export interface BubbleState {
  /** Held here, so that a tap waits for no database. */
  settings: Settings
  screen: Size
  toast: Toast | null
}

/** What the bubble does for one signed-in person. Its two windows only draw this. */
export interface Bubble {
  account: Account
  android: AndroidCapture
  store: StoreApi<BubbleState>
  drafts: Drafts
  tap: () => Promise<void>
  /** Saves the open draft, or else the moment that is playing, and opens it in the editor. */
  longPress: () => Promise<void>
  endHere: () => void
  save: () => Promise<void>
  readSettings: () => Promise<void>
  close: () => void
}

interface BubbleOptions {
  account: Account
  flags: DeviceFlagsStore
  device: CaptureDevice
  keepAwake: KeepAwake
}

export async function openBubble({
  account,
  flags,
  device,
  keepAwake
}: BubbleOptions): Promise<Bubble> {
  const { library } = account
  const { android } = device
  const drafts = await openDrafts(library, device.newId)
  const settings = await library.settings.get()
  const store = createStore<BubbleState>(() => ({
    settings,
    screen: android.readScreen(),
    toast: null
  }))
  let letRest: (() => void) | undefined
  let toastTimer: ReturnType<typeof setTimeout> | undefined

  function show(toast: Toast | null): void {
    clearTimeout(toastTimer)
    store.setState({ toast })
    if (toast) toastTimer = setTimeout(() => show(null), toast.undo ? UNDO_MS : TOAST_MS)
  }

  function showSaved(clip: Draft, undo?: () => void): void {
    show({ kind: 'saved', text: `Saved ${formatRange(clip)}`, undo })
  }

  /** The moment to capture. If there is none, the person is told why. */
  function readMoment(): Playback | null {
    const playback = readPlayback(android)
    device.vibrate()
    if (playback) show(null)
    else if (!android.readPermissions().notificationAccess) device.openApp('/setup')
    else show({ kind: 'refused', text: 'Play a video in YouTube first' })
    return playback
  }

  async function saveMoment(): Promise<Draft | null> {
    const playback = readMoment()
    return playback && drafts.saveAtOnce(playback, store.getState().settings)
  }

  async function remove(clip: Draft): Promise<void> {
    try {
      await library.clips.remove([clip.id])
      show({ kind: 'removed', text: 'Clip removed' })
    } catch (error) {
      show({ kind: 'refused', text: describeError(error), undo: () => void remove(clip) })
    }
  }

  async function readSettings(): Promise<void> {
    store.setState({ settings: await library.settings.get() })
  }

  function reportBusy(): void {
    const isShowing = drafts.store.getState().draft !== null || store.getState().toast !== null
    const isBusy = isShowing || library.sync.status.getState().phase === 'syncing'
    const releaseLastHold = letRest
    letRest = isBusy ? keepAwake.hold() : undefined
    releaseLastHold?.()
  }

  function readScreen(): void {
    store.setState({ screen: android.readScreen() })
  }

  const listeners = [
    android.addListener('screenChanged', readScreen),
    // A service that has just started saw no earlier rotation.
    android.addListener('statusChanged', readScreen)
  ]
  const subscriptions = [
    library.subscribe(() => void readSettings()),
    ...[store, drafts.store, library.sync.status].map((source) => source.subscribe(reportBusy))
  ]
  reportBusy()

  return {
    account,
    android,
    store,
    drafts,
    readSettings,
    tap: async () => {
      if (flags.getState().saveOnTap) {
        const clip = await saveMoment()
        if (clip) showSaved(clip, () => void remove(clip))
      } else {
        const playback = readMoment()
        if (playback) drafts.start(playback, store.getState().settings)
      }
    },
    longPress: async () => {
      const clip = await (drafts.store.getState().draft ? drafts.save() : saveMoment())
      if (clip) device.openApp(`/clip/${clip.id}`)
    },
    endHere: () => drafts.endHere(readPlayback(android)),
    save: async () => {
      const clip = await drafts.save()
      if (clip) showSaved(clip)
    },
    close: () => {
      for (const listener of listeners) listener.remove()
      for (const unsubscribe of subscriptions) unsubscribe()
      show(null)
      letRest?.()
    }
  }
}
