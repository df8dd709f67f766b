import { expect, test } from 'vitest'
import { fullClip, lecture } from '../../test/fullClip.ts'
import { citeClip } from './citeClip.ts'

test('a citation is the title, channel, range and timed link', () => {
  expect(citeClip(fullClip())).toBe(
    'Tides, part 2 – Ocean Lectures – 12:04–13:30 – https://youtu.be/Qw8_zX-41aB?t=724'
  )
})

test('a clip with no link is cited without one', () => {
  const clip = fullClip({ video: { ...lecture, youtubeVideoId: null } })
  expect(citeClip(clip)).toBe('Tides, part 2 – Ocean Lectures – 12:04–13:30')
})
