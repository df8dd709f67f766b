import { expect, test } from 'vitest'
import { exportedText } from '../../test/exported.ts'
import { anotherVideo, fullClip } from '../../test/fullClip.ts'
import { noteFromText } from '../notes/note.ts'

async function tracksFor(clips, frameRate = '25') {
  return JSON.parse(await exportedText('timeline', clips, { frameRate })).tracks.children
}

const framesOf = ({ start_time, duration }) => [start_time.value, duration.value]

test('the picture and the sound each have the clips in order, in whole frames', async () => {
  const tracks = await tracksFor([fullClip(), fullClip({ startMs: 1010, endMs: 3000 })])
  const ranges = [
    [18_100, 2150],
    [25, 50]
  ]
  expect(
    tracks.map(({ kind, children }) => [kind, children.map((clip) => framesOf(clip.source_range))])
  ).toEqual([
    ['Video', ranges],
    ['Audio', ranges]
  ])
})

test('29.97 frames a second is exactly 30,000 in 1,001 seconds', async () => {
  const [video] = await tracksFor([fullClip({ startMs: 1_001_000, endMs: 2e6 })], '29.97')
  expect(video.children[0].source_range.start_time).toMatchObject({
    rate: 30_000 / 1001,
    value: 30_000
  })
})

test('all the clips of a video name one source to relink', async () => {
  const [video] = await tracksFor([fullClip(), fullClip({ video: anotherVideo() }), fullClip()])
  expect(video.children.map((clip) => clip.media_references.DEFAULT_MEDIA.target_url)).toEqual([
    'Tides, part 2 (Qw8_zX-41aB).mp4',
    'Tides, part 2 (Other000001).mp4',
    'Tides, part 2 (Qw8_zX-41aB).mp4'
  ])
})

test("a note is a marker on its clip's first frame", async () => {
  const [video] = await tracksFor([fullClip({ note: noteFromText('Open on "this"\nthen cut') })])
  expect(video.children[0].markers).toMatchObject([
    {
      name: 'Open on "this"',
      comment: 'Open on "this"\nthen cut',
      marked_range: { start_time: { value: 18_100 } }
    }
  ])
})
