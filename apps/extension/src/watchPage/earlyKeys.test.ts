import { expect, test } from 'vitest'
import { withKey } from './earlyKeys'

const typed = (...keys) => keys.reduce(withKey, { text: '', isEntered: false })

test('a key with a name types nothing', () => {
  expect(typed('Shift', 'A', 'ArrowLeft', ' ', 'م').text).toBe('A م')
})

test('Backspace takes back one whole character', () => {
  expect(typed('a', '🌊', 'Backspace').text).toBe('a')
})

test('Enter ends the note', () => {
  expect(typed('a', 'Enter', 'k')).toEqual({ text: 'a', isEntered: true })
})
