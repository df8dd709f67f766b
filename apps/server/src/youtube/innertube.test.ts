import { once } from 'node:events'
import { expect, test } from 'vitest'
import { serveLocally } from '../../test/localHttp.ts'
import { localYouTube, playerAnswer, VIDEO_ID } from '../../test/youtubeAnswers.ts'
import { transportThrough } from './youtubeFetch.ts'

test('the facts hold the day of publication, even when the website refuses to play', async () => {
  const body = {
    ...playerAnswer().body,
    playabilityStatus: { status: 'UNPLAYABLE', reason: 'Video unavailable' },
    microformat: { playerMicroformatRenderer: { publishDate: '2024-03-05T22:15:00-08:00' } }
  }
  const { youtube } = await localYouTube({ player: { body } })

  expect(await youtube.facts(VIDEO_ID)).toEqual({
    youtubeVideoId: VIDEO_ID,
    title: 'Entropy, part 2',
    channel: 'Example Lectures',
    durationMs: 2_710_000,
    uploadedOn: '2024-03-05'
  })
})

test('an answer with no date leaves the date unknown', async () => {
  const { youtube } = await localYouTube({ player: playerAnswer() })
  expect(await youtube.facts(VIDEO_ID)).toMatchObject({ uploadedOn: null })
})

test('a request goes to the proxy, with its credentials', async () => {
  const proxy = await serveLocally(() => 'silence')
  const target = new URL((await serveLocally(() => 'silence')).url.replace('http', 'https'))
  const tunnel = once(proxy.server, 'connect')

  const answer = transportThrough(proxy.url.replace('//', '//cuepin:secret@'))(target, {})
  const [request, socket] = await tunnel
  socket.end('HTTP/1.1 502 Bad Gateway\r\n\r\n')

  await expect(answer).rejects.toThrow()
  expect(request.url).toBe(target.host)
  expect(request.headers['proxy-authorization']).toBe(`Basic ${btoa('cuepin:secret')}`)
})
