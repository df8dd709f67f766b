import { playerAnswer, refusedPlayerAnswer } from '@cuepin/dev/youtube/answers'
import { expect, test } from 'vitest'
import { answeringWith, lecture } from '../test/answeringWith.ts'

const factsGiven = (player) => answeringWith({ player }).youtube.facts(lecture.youtubeVideoId)

test('the facts hold the day of publication, even when the website refuses to play', async () => {
  const refusal = refusedPlayerAnswer('UNPLAYABLE', 'The page needs to be reloaded.')
  expect(await factsGiven({ ...playerAnswer(lecture), ...refusal })).toEqual(lecture)
})

test('an answer with no date leaves the date unknown', async () => {
  const facts = await factsGiven(playerAnswer({ ...lecture, uploadedOn: null }))
  expect(facts.uploadedOn).toBeNull()
})

test('another video’s facts are not taken', async () => {
  const answer = playerAnswer({ ...lecture, youtubeVideoId: 'Different01' })
  await expect(factsGiven(answer)).rejects.toMatchObject({ code: 'youtube-blocked' })
})
