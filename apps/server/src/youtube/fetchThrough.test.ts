import { once } from 'node:events'
import { expect, test } from 'vitest'
import { serveLocally } from '../../test/localHttp.ts'
import { fetchThrough } from './fetchThrough.ts'

test('a request goes to the proxy, with its credentials', async () => {
  const proxy = await serveLocally(() => 'silence')
  const target = new URL((await serveLocally(() => 'silence')).url.replace('http', 'https'))
  const tunnel = once(proxy.server, 'connect')

  const answer = fetchThrough(proxy.url.replace('//', '//cuepin:secret@'))(target.href, {})
  const [request, socket] = await tunnel
  socket.end('HTTP/1.1 502 Bad Gateway\r\n\r\n')

  await expect(answer).rejects.toThrow()
  expect(request.url).toBe(target.host)
  expect(request.headers['proxy-authorization']).toBe(`Basic ${btoa('cuepin:secret')}`)
})
