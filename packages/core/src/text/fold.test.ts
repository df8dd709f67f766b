import { expect, test } from 'vitest'
import { foldText, searchWords } from './fold.ts'

test.each([
  ['Crème Brûlée', 'creme brulee'],
  ['STRAẞE', 'strasse'],
  ['Łódź', 'lodz'],
  ['İSTANBUL', 'ıstanbul'],
  ['Tiếng Việt', 'tieng viet'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['ЁЛКА', 'елка'],
  ['مُحَاضَرَة', 'محاضرة'],
  ['کیمیا', 'كيميا'],
  ['محاضرة', 'محاضره'],
  ['موسيقى', 'موسيقي'],
  ['الدرس ١٢', 'الدرس 12'],
  ['Bose–Einstein', 'bose-einstein'],
  ['\u2764', '\u2764\ufe0f'],
  ['ＡＩ入門', 'ai入門'],
  ['ｶﾞｲﾄﾞ', 'ガイド'],
  ['Newton’s', "newton's"]
])('%s is found by typing %s', (stored, typed) => {
  expect(foldText(stored)).toBe(foldText(typed))
})

test.each([
  ['ばん', 'はん'],
  ['किताब', 'कताब'],
  ['한', '하']
])('%s is not found by typing %s', (stored, typed) => {
  expect(foldText(stored)).not.toContain(foldText(typed))
})

test('a search is split at any kind of space', () => {
  expect(searchWords('  量子\u3000Entropy\u00a0law ')).toEqual(['量子', 'entropy', 'law'])
})
