import { expect, test } from 'vitest'
import { testLibrary, YOUTUBE_ID } from '../../test/testLibrary.ts'

async function shareAVideo(first, second) {
  const { addClip } = await testLibrary()
  return (
    (await addClip({ video: first, startMs: 0 })).video.id ===
    (await addClip({ video: second, startMs: 0 })).video.id
  )
}

test.each([
  ['the same title and channel', {}, {}],
  ['durations 2 s apart', {}, { durationMs: 602_000 }],
  ['no durations', { durationMs: null }, { durationMs: null }],
  ['titles that differ in their spaces', { title: 'Neap\u00a0 tides ' }, { title: 'Neap tides' }],
  ['an accent encoded in two ways', { title: 'Mare\u0301es' }, { title: 'Mar\u00e9es' }],
  ['direction marks around one channel', {}, { channel: '\u202aOcean Lectures\u202c\u200f' }],
  ['a link on the first only', { youtubeVideoId: YOUTUBE_ID }, {}],
  [
    'one link and two titles',
    { youtubeVideoId: YOUTUBE_ID },
    { youtubeVideoId: YOUTUBE_ID, title: 'Marées' }
  ]
])('two clips with %s share a video', async (_case, first, second) => {
  expect(await shareAVideo(first, second)).toBe(true)
})

test.each([
  ['different channels', {}, { channel: 'Other' }],
  ["an ad's duration on one", {}, { durationMs: 15_000 }],
  ['one unknown duration', {}, { durationMs: null }],
  ['different links', { youtubeVideoId: YOUTUBE_ID }, { youtubeVideoId: 'Other000001' }],
  ['no title', { title: '' }, { title: '' }]
])('two clips with %s have a video each', async (_case, first, second) => {
  expect(await shareAVideo(first, second)).toBe(false)
})

test('two devices that capture one video make the same row', async () => {
  const [phone, tablet] = [await testLibrary(), await testLibrary()]

  expect((await phone.addClip()).videoId).toBe((await tablet.addClip()).videoId)
})

test('a capture joins a video that was renamed before it had a link', async () => {
  const { addClip, videos } = await testLibrary()
  await videos.correct((await addClip()).video.id, { title: 'Week 3' })

  expect((await addClip()).video.title).toBe('Week 3')
})

test('a video whose clips are all deleted gives its link to no new capture', async () => {
  const { addClip, clips } = await testLibrary()
  const { id } = await addClip()
  await clips.setLink(id, { youtubeVideoId: 'Wrong000001' })
  await clips.remove([id])

  expect((await addClip()).video.youtubeVideoId).toBeNull()
})
