import { describeError, logError, type Settings } from '@cuepin/core'
import { DOUBLE_TAP_MS } from '@cuepin/features'
import {
  describeSaved,
  PLAY_A_VIDEO_FIRST,
  type Moment,
  type Moments,
  type Playback
} from '@cuepin/features/capture'
import { UNDO_MS } from '@cuepin/library'
import type { Account } from '@cuepin/session'
import type { DeviceFlagsStore } from '@/stores/deviceFlags'
import type { CaptureDevice } from './device'
import type { KeepAwake } from './keepAwake'
import { playbackWarning, readPlayback } from './playback'
import type { Toast, Toasts } from './toasts'

/** A deletion is sent shortly after its Undo has expired. */
const UNTIL_DELETION_IS_SENT_MS = UNDO_MS + 3000

const NO_VIDEO: Toast = { kind: 'refused', text: PLAY_A_VIDEO_FIRST }
const NO_ACCESS: Toast = { kind: 'refused', text: 'Notification access is off' }
const NOT_OPENED: Toast = {
  kind: 'refused',
  text: 'This phone kept Cuepin from opening. Open it yourself, or allow it pop-up windows.',
  isLong: true
}

/** What a finger on the bubble, its card or its pill can do. */
export interface BubbleActions {
  tap: () => Promise<void>
  /** Saves the open moment, or else the moment that is playing, and opens it in the editor. */
  longPress: () => Promise<void>
  endHere: () => void
  save: () => Promise<void>
}

interface BubbleActionsOptions {
  account: Account
  moments: Moments
  toasts: Toasts
  flags: DeviceFlagsStore
  device: CaptureDevice
  keepAwake: KeepAwake
  getSettings: () => Settings
}

export function createBubbleActions(options: BubbleActionsOptions): BubbleActions {
  const { account, moments, toasts, flags, device, keepAwake, getSettings } = options
  const { library, youtube } = account
  const { android } = device
  let lastTapAt = -Infinity

  async function tap(): Promise<void> {
    if (performance.now() - lastTapAt < DOUBLE_TAP_MS) return
    lastTapAt = performance.now()

    if (flags.getState().saveOnTap) {
      const saved = await savePlayingMoment()
      if (!saved) return
      const toast = await finishSave(saved)
      toasts.show({ ...toast, undo: () => void remove(saved) })
    } else {
      const playback = readPlaybackOrExplain()
      if (playback) moments.start(playback, getSettings())
    }
  }

  async function longPress(): Promise<void> {
    // Someone who holds the bubble again because nothing opened wants the same clip, not another.
    const { toast } = toasts.store.getState()
    if (toast?.openAgain) return toast.openAgain()

    const hasMoment = moments.store.getState().moment !== null
    const saved = hasMoment ? await moments.save() : await savePlayingMoment()
    if (saved) openApp(`/clip/${saved.id}`, await finishSave(saved))
  }

  function endHere(): void {
    if (hasNotificationAccess()) moments.endHere(readPlayback(android, flags.getState()))
    else toasts.show(NO_ACCESS)
  }

  async function save(): Promise<void> {
    const saved = await moments.save()
    if (saved) toasts.show(await finishSave(saved))
  }

  function hasNotificationAccess(): boolean {
    return android.readPermissions().notificationAccess
  }

  /** What is playing. If nothing can be read, a toast says why, and Setup opens if it can help. */
  function readPlaybackOrExplain(): Playback | null {
    const playback = readPlayback(android, flags.getState())
    device.vibrate()
    if (playback) toasts.show(null)
    else if (hasNotificationAccess()) toasts.show(NO_VIDEO)
    else openApp('/setup', NO_ACCESS)
    return playback
  }

  /** Saves without the card, unless the moment may be an ad or live: then the card opens to warn. */
  async function savePlayingMoment(): Promise<Moment | null> {
    const playback = readPlaybackOrExplain()
    if (!playback) return null
    if (await playbackWarning(library, playback)) {
      moments.start(playback, getSettings())
      return null
    }
    return moments.saveAtOnce(playback, getSettings())
  }

  /** Keeps the app awake while the clip gets its link and words, and gives the toast to show. */
  async function finishSave(saved: Moment): Promise<Toast> {
    keepAwake.during(youtube.catchUp())
    const clip = await library.clips.get(saved.id).catch(logError)
    const text = describeSaved(saved)
    return { kind: 'saved', text: clip?.board ? `${text} to ${clip.board.name}` : text }
  }

  /**
   * Xiaomi's phones can ignore a request to open the app, and report nothing. Toasts are hidden as
   * soon as Cuepin is in front, so `NOT_OPENED` shows only if it never got there.
   */
  function openApp(route: string, toast: Toast): void {
    const openAgain = (): void => openApp(route, toast)
    toasts.show({ ...toast, openAgain, next: { ...NOT_OPENED, openAgain } })
    device.openApp(route)
  }

  async function remove(saved: Moment): Promise<void> {
    try {
      await library.clips.remove([saved.id])
      toasts.show({ kind: 'removed', text: 'Clip removed' })
      keepAwake.holdFor(UNTIL_DELETION_IS_SENT_MS)
    } catch (error) {
      toasts.show({ kind: 'refused', text: describeError(error), undo: () => void remove(saved) })
    }
  }

  /** A save can outlast the touch that woke React Native, and would then stall at its next timer. */
  async function runAwake(action: () => Promise<void>): Promise<void> {
    const work = action()
    keepAwake.during(work)
    await work
  }

  return {
    tap: () => runAwake(tap),
    longPress: () => runAwake(longPress),
    save: () => runAwake(save),
    endHere
  }
}
