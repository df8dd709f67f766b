import { sampleVideos } from '@cuepin/dev/sample/videos'
import { createStandInYouTube } from '@cuepin/dev/youtube/standInYouTube'
import { createYouTube } from '@cuepin/youtube'
import { pick, range } from 'es-toolkit'
import { expect, onTestFinished, test } from 'vitest'
import { startTestServer } from '../../test/testServer.ts'
import { serverForFile } from '../../test/useServer.ts'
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

test('the hour’s look-ups are counted for each user, across their devices', async () => {
  const id = entropy.youtubeVideoId
  const phone = await youtubeOf('viewer@example.org')
  const desktop = await youtubeOf('viewer@example.org')
  const otherUser = await youtubeOf()
  await Promise.all(range(LOOK_UPS_PER_HOUR).map(() => phone.facts(id)))

  await expect(desktop.facts(id)).rejects.toMatchObject({ status: 429 })
  await expect(otherUser.facts(id)).resolves.toMatchObject({ youtubeVideoId: id })
})

test('a server without YouTube access says so', async () => {
  const plain = await startTestServer()
  onTestFinished(plain.close)
  const { backend } = await plain.signIn()
  await expect(backend.youtube.captions(entropy.youtubeVideoId)).rejects.toThrow('not set up')
})
