import { logoPath } from '@cuepin/theme'
import { findControls, PLAYER_BUTTON_CLASS } from './youtubePage'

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
