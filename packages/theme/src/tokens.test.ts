import { expect, test } from 'vitest'
import { colors } from './tokens.ts'

// Relative luminance and contrast as WCAG 2 defines them.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

const onSurfaces = ['ink', 'quiet', 'accent', 'accentSoft', 'danger', 'success', 'warning'].flatMap(
  (text) => ['page', 'card', 'raised'].map((surface) => [text, surface])
)

test.each([...onSurfaces, ['onAccent', 'accent'], ['onAccent', 'danger']])(
  '%s text on %s reaches a contrast of 4.5',
  (text, surface) => {
    expect(contrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5)
  }
)
