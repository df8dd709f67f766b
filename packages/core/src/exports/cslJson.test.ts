import { expect, test } from 'vitest'
import { exportedText } from '../../test/exported.ts'
import { anotherVideo, fullClip } from '../../test/fullClip.ts'
import { UNKNOWN_VIDEO } from '../index.ts'

const itemsFor = async (...clips) => JSON.parse(await exportedText('zotero', clips))

test('a video is one video recording, however many clips it has', async () => {
  expect(await itemsFor(fullClip(), fullClip())).toEqual([
    {
      id: 'youtube:Qw8_zX-41aB',
      type: 'motion_picture',
      title: 'Tides, part 2',
      author: [{ literal: 'Ocean Lectures' }],
      issued: { 'date-parts': [[2024, 3, 5]] },
      publisher: 'YouTube',
      'publisher-place': 'San Bruno, CA',
      medium: 'Video',
      dimensions: '45:10',
      URL: 'https://www.youtube.com/watch?v=Qw8_zX-41aB'
    }
  ])
})

test('what is not known of a video is left out', async () => {
  const [, item] = await itemsFor(fullClip(), fullClip({ video: anotherVideo(UNKNOWN_VIDEO) }))
  expect(Object.keys(item)).toEqual([
    'id',
    'type',
    'title',
    'publisher',
    'publisher-place',
    'medium'
  ])
})
