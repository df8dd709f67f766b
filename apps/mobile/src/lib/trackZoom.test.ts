import { draggedTo, ticksOf, zoomAround, zoomStillFits } from './trackZoom'

const THREE_HOURS = 10_800_000
const clip = { startMs: 3_600_000, endMs: 3_630_000 }
const zoom = zoomAround(clip, THREE_HOURS)

test('gives half of the track to 30 s of a three-hour lecture', () => {
  expect(zoom).toEqual({ startMs: 3_585_000, endMs: 3_645_000 })
})

test('shows nothing before the video or after it', () => {
  expect(zoomAround({ startMs: 2000, endMs: 32_000 }, 40_500)).toEqual({
    startMs: 0,
    endMs: 40_500
  })
})

test('holds still for a small step', () => {
  expect(zoomStillFits(zoom, { ...clip, endMs: 3_635_000 }, THREE_HOURS)).toBe(true)
})

test('moves on when a handle reaches the end of the track', () => {
  expect(zoomStillFits(zoom, { ...clip, endMs: zoom.endMs }, THREE_HOURS)).toBe(false)
})

test('zooms in when the clip has become a sliver', () => {
  expect(zoomStillFits(zoom, { ...clip, endMs: 3_603_000 }, THREE_HOURS)).toBe(false)
})

test.each([
  [0, 1000, null],
  [999, 2001, 2001],
  [0, THREE_HOURS, THREE_HOURS],
  [60_000, 90_000, 15_000]
])('settles at once on a clip from %i to %i of a video of %p ms', (startMs, endMs, durationMs) => {
  const range = { startMs, endMs }
  expect(zoomStillFits(zoomAround(range, durationMs), range, durationMs)).toBe(true)
})

test('drops a handle on a tenth of a second', () => {
  expect(draggedTo(zoom, clip.startMs, 0.0123)).toBe(3_600_700)
})

test('marks round times', () => {
  expect(ticksOf({ startMs: 1200, endMs: 3000 })).toEqual([1500, 2000, 2500, 3000])
})
