import { sampleVideos } from '@cuepin/dev/sample/videos'
import { createStandInYouTube } from '@cuepin/dev/youtube/standInYouTube'
import { createYouTube } from '@cuepin/youtube'
import { pick } from 'es-toolkit'
import { expect, test } from 'vitest'
import { serverForFile, serverForTest } from '../../test/serverFixtures.ts'
import { LOOK_UPS_PER_HOUR } from './routes.ts'

const server = await serverForFile({ youtube: createYouTube(createStandInYouTube().send) })
const { entropy, algebra } = sampleVideos
const youtubeOf = async (email) => (await server.signIn(email)).backend.youtube

test('a search gives YouTube’s matches', async () => {
  const wanted = pick(entropy, ['title', 'channel', 'durationMs'])
  const [best] = await (await youtubeOf()).search(wanted, 'pt-BR')
  expect(best.youtubeVideoId).toBe(entropy.youtubeVideoId)
})

test('captions come as timed lines', async () => {
  const [first] = await (await youtubeOf()).captions(entropy.youtubeVideoId)
  expect(first).toEqual({ startMs: 0, text: entropy.script[0] })
})

test('facts come with the upload date', async () => {
  const facts = await (await youtubeOf()).facts(entropy.youtubeVideoId)
  expect(facts.uploadedOn).toBe(entropy.uploadedOn)
})

test('a failure keeps its reason', async () => {
  const captions = (await youtubeOf()).captions(algebra.youtubeVideoId)
  await expect(captions).rejects.toMatchObject({ code: 'no-captions' })
})

async function useUpLookUps(email) {
  const phone = await youtubeOf(email)
  // One at a time, because a hundred at once can overflow the user's queue.
  for (let asked = 0; asked < LOOK_UPS_PER_HOUR; asked++) await phone.facts(entropy.youtubeVideoId)
}

test('a user’s devices share the hour’s look-ups', async () => {
  await useUpLookUps('ada@example.org')
  const desktop = await youtubeOf('ada@example.org')

  await expect(desktop.facts(entropy.youtubeVideoId)).rejects.toMatchObject({ status: 429 })
})

test('one user’s look-ups do not count against another', async () => {
  await useUpLookUps('grace@example.org')
  const otherUser = await youtubeOf()

  expect((await otherUser.facts(entropy.youtubeVideoId)).title).toBe(entropy.title)
})

test('a server without YouTube access says so', async () => {
  const plain = await serverForTest()
  const { backend } = await plain.signIn()
  await expect(backend.youtube.captions(entropy.youtubeVideoId)).rejects.toThrow('not set up')
})
