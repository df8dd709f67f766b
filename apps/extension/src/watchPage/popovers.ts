import { debounce } from 'es-toolkit'
import { browser } from 'wxt/browser'
import { findPlayer } from './youtubePage'

const NOTICE_MS = 3500

/** What floats over the page: the capture card, and a short notice. */
export interface Popovers {
  showCard: () => void
  focusCard: () => void
  isCardFocused: () => boolean
  /** Gives the keyboard back to the player. */
  blurCard: () => void
  hideCard: () => void
  showNotice: (text: string) => void
}

export function createPopovers(): Popovers {
  // The card is a frame, so that typing does not drive the player and YouTube cannot read the note.
  const card = Object.assign(document.createElement('iframe'), {
    src: browser.runtime.getURL('/card.html'),
    title: 'New clip',
    className: 'cuepin-card',
    popover: 'manual'
  })
  const notice = Object.assign(document.createElement('div'), {
    role: 'alert',
    className: 'cuepin-notice',
    popover: 'manual'
  })
  const hideNoticeLater = debounce(() => notice.remove(), NOTICE_MS)

  document.addEventListener('fullscreenchange', () => {
    if (card.isConnected) raise(card)
  })

  const isCardFocused = (): boolean => document.activeElement === card

  function blurCard(): void {
    if (isCardFocused()) findPlayer()?.focus({ preventScroll: true })
  }

  return {
    showCard: () => {
      if (!card.isConnected) raise(card)
    },
    focusCard: () => {
      if (!isCardFocused()) card.contentWindow?.focus()
    },
    isCardFocused,
    blurCard,
    hideCard: () => {
      blurCard()
      card.remove()
    },
    showNotice: (text) => {
      notice.textContent = text
      raise(notice)
      hideNoticeLater()
    }
  }
}

/** Shows a popover above everything. In full screen, only what is inside that element can be used. */
function raise(popover: HTMLElement): void {
  const parent = document.fullscreenElement ?? document.documentElement
  // Unlike `append`, `moveBefore` does not reload a frame.
  if (popover.isConnected) parent.moveBefore(popover, null)
  else parent.append(popover)
  popover.hidePopover()
  popover.showPopover()
}
