import { expect, test } from 'vitest'
import { formatUploadDate, parseUploadDate } from './uploadDate.ts'

const today = new Date(2027, 0, 8, 12)

test.each([
  '2024-03-15',
  '2024/3/15',
  '15 March 2024',
  '15th mar. 2024',
  'Mar 15, 2024',
  'Premiered Mar 15, 2024',
  '15.03.2024',
  '3/15/2024',
  '２０２４年３月１５日',
  formatUploadDate('2024-03-15')
])('%j is 15 March 2024', (typed) => {
  expect(parseUploadDate(typed, today)).toBe('2024-03-15')
})

test('blank text is no date', () => {
  expect(parseUploadDate('  ', today)).toBeNull()
})

test.each([
  ['05/03/2024', 'That could be 5 March 2024 or 3 May 2024'],
  ['15/03/24', 'Enter the whole date'],
  ['March 2024', 'Enter the whole date'],
  ['2023-02-29', 'Enter the whole date'],
  ['2027-01-09', 'in the future'],
  ['1999-12-31', 'before YouTube began']
])('%j is refused with "%s"', (typed, reason) => {
  expect(() => parseUploadDate(typed, today)).toThrow(reason)
})
