import { expect, test } from 'vitest'
import { describeMissingDetails } from './missingDetails.ts'

const complete = { uploadedOn: '2024-03-05', youtubeVideoId: 'Qw8_zX-41aB' }
const undated = { ...complete, uploadedOn: null }
const bare = { uploadedOn: null, youtubeVideoId: null }

const hintFor = (...videos) => describeMissingDetails(videos)

test('complete references need no hint', () => {
  expect(hintFor(complete, complete)).toBeNull()
})

test('the hint for one video names all that it lacks', () => {
  expect(hintFor(bare)).toMatch(/^This video has no upload date or link\./)
})

test('the hint for a list counts the videos that lack each detail', () => {
  expect(hintFor(complete, undated, bare)).toMatch(
    /^2 videos have no upload date, and 1 video has no link\./
  )
})

test('the hint says where a date is added', () => {
  expect(hintFor(undated)).toMatch(/Add the date with the pencil beside a clip’s title\.$/)
})
