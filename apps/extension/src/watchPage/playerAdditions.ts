// What Cuepin adds to YouTube's player: the capture button, and the clips on the progress bar.
import type { TimeRange } from '@cuepin/core'
import { logoPath } from '@cuepin/theme'
import { isEqual } from 'es-toolkit'
import { findControls, findProgressBar, PLAYER_BUTTON_CLASS } from './youtubePage'

const SVG = 'http://www.w3.org/2000/svg'

/** Gives a function that puts the button among the player's controls, unless it is there. */
export function createCaptureButton(onPress: () => void): () => void {
  const path = document.createElementNS(SVG, 'path')
  path.setAttribute('d', logoPath)
  const logo = document.createElementNS(SVG, 'svg')
  logo.setAttribute('viewBox', '0 0 24 24')
  logo.append(path)

  const button = document.createElement('button')
  button.className = `${PLAYER_BUTTON_CLASS} cuepin-button`
  button.title = 'Clip this moment with Cuepin'
  button.append(logo)
  button.addEventListener('click', (event) => {
    // The page's own scripts can reach the button too.
    if (event.isTrusted) onPress()
  })

  return () => {
    const controls = findControls()
    if (button.parentElement !== controls) controls?.prepend(button)
  }
}

/** Gives a function that draws clips on the progress bar, or none while the duration is unknown. */
export function createMarks(): (ranges: TimeRange[], durationMs: number | null) => void {
  const layer = Object.assign(document.createElement('div'), { className: 'cuepin-marks' })
  let drawn = {}

  return (ranges, durationMs) => {
    const bar = findProgressBar()
    if (layer.parentElement !== bar) bar?.append(layer)
    if (isEqual(drawn, { ranges, durationMs })) return

    drawn = { ranges, durationMs }
    layer.replaceChildren(...(durationMs ? ranges.map((range) => markOf(range, durationMs)) : []))
  }
}

function markOf({ startMs, endMs }: TimeRange, durationMs: number): HTMLElement {
  const mark = Object.assign(document.createElement('div'), { className: 'cuepin-mark' })
  mark.style.left = `${(100 * startMs) / durationMs}%`
  mark.style.width = `${(100 * (endMs - startMs)) / durationMs}%`
  return mark
}
