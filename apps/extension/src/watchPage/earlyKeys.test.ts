import { expect, test } from 'vitest'
import { isAltC, withKey } from './earlyKeys'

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

test.each([
  ['a Mac', 'ç', 'KeyC'],
  ['a Cyrillic layout', 'с', 'KeyC'],
  ['Dvorak', 'c', 'KeyI']
])('Alt+C is heard on %s', (_, key, code) => {
  expect(isAltC({ altKey: true, key, code })).toBe(true)
})

test('AltGr+C, which types ć in Polish, is not the shortcut', () => {
  expect(isAltC({ altKey: true, ctrlKey: true, key: 'ć', code: 'KeyC' })).toBe(false)
})
