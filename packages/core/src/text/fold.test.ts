import { describe, expect, test } from 'vitest'
import { foldText, titleSortKey } from './fold.ts'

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
  ['Newton’s', "newton's"],
  ['don´t', "don't"],
  ['памʼять', "пам'ять"],
  ['ٱلْقَمَرُ', 'القمر'],
  ['クジラ', 'くじら'],
  ['שלום', 'שלומ'],
  ['נאט״ו', 'נאט"ו'],
  ['ہوا', 'هوا'],
  ['हँसना', 'हंसना'],
  ['അവന്\u200d', 'അവൻ'],
  ['ज़मीन', 'जमीन']
])('%s is found by typing %s', (stored, typed) => {
  expect(foldText(stored)).toBe(foldText(typed))
})

test.each([
  ['ばん', 'はん'],
  ['किताब', 'कताब']
])('%s is not found by typing %s', (stored, typed) => {
  expect(foldText(stored)).not.toContain(foldText(typed))
})

describe('in the order of titles,', () => {
  function expectInOrder(titles) {
    const keys = titles.map(titleSortKey)
    expect(keys.toSorted()).toEqual(keys)
  }

  test('the marks before a title do not count', () => {
    expectInOrder(['Algae', '"Big" waves', '[Live] Tides', '@ocean', '¿Qué es?', '🌊 Surf', 'Zinc'])
  })

  test('numbers are in the order of their values', () => {
    expectInOrder(['Lecture 2', 'Lecture 10'])
  })

  test('a title of nothing but marks keeps them', () => {
    expect(titleSortKey('???')).toBe('???')
  })
})
