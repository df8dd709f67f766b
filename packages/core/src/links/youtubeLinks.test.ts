import { expect, test } from 'vitest'
import { searchLink, timedLink } from './youtubeLinks.ts'

test("a link's time is whole seconds, rounded down", () => {
  expect(timedLink('Qw8_zX-41aB', 125_880)).toBe('https://youtu.be/Qw8_zX-41aB?t=125')
})

test('a title stays one search term whatever it holds', () => {
  const link = new URL(searchLink({ title: 'Q&A #2: 100%?', channel: '物理' }))
  expect(link.searchParams.get('search_query')).toBe('Q&A #2: 100%? 物理')
})
