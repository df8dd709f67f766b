import { request as httpRequest } from 'node:http'
import { connectBackend } from '@cuepin/backend-client'
import { listen } from '@cuepin/server/http/listen'
import { newAddress } from '@cuepin/server/test/signInVisit'
import { serverForFile } from '@cuepin/server/test/serverFixtures'
import { range } from 'es-toolkit'
import { expect, onTestFinished, test } from 'vitest'
import { installApp } from './support/app.ts'
import { openDevice } from './support/device.ts'

const server = await serverForFile()

/** A reverse proxy in front of the server. It passes on each request that `intercept` leaves. */
async function startProxy(intercept) {
  const proxy = await listen(
    (request, response) => {
      intercept(request, response)
      if (response.writableEnded) return
      const { method, headers, url } = request
      const forwarded = httpRequest(server.url + url, { method, headers }, (answer) =>
        answer.pipe(response.writeHead(answer.statusCode, answer.headers))
      )
      request.pipe(forwarded).on('error', () => response.destroy())
      response.on('close', () => forwarded.destroy())
    },
    { HOST: '127.0.0.1', PORT: 0 }
  )
  onTestFinished(proxy.close)
  return { ...server, url: `http://127.0.0.1:${proxy.port}` }
}

/** A device behind a proxy that refuses a large body as nginx does, with a page of HTML. */
async function deviceBehindLimit(maxBytes) {
  const proxy = await startProxy((request, response) => {
    if (Number(request.headers['content-length']) > maxBytes) {
      response.writeHead(413).end('<h1>413 Request Entity Too Large</h1>')
    }
  })
  const { token } = await server.signIn()
  return openDevice(connectBackend({ serverUrl: proxy.url, token }).sync)
}

test('a batch that is too large for the proxy is halved until it fits', async () => {
  const phone = await deviceBehindLimit(100_000)
  for (const number of range(100)) await phone.addClip(`${number} ${'A long note. '.repeat(380)}`)

  await phone.sync()

  expect(await phone.unsynced()).toEqual({ pending: 0, failed: 0 })
})

test('a row that is too large for the proxy fails alone', async () => {
  const phone = await deviceBehindLimit(4000)
  await phone.addClip('A long note. '.repeat(380))
  await phone.addClip('A short one')

  await phone.sync()

  expect(await phone.unsynced()).toEqual({ pending: 0, failed: 1 })
})

test.each([200, 204])(
  'deleting the account waits while a proxy answers an empty %i',
  async (status) => {
    const proxy = await startProxy((request, response) => {
      if (request.method === 'DELETE') response.writeHead(status).end()
    })
    const phone = await installApp(proxy)
    await phone.signIn(newAddress())

    await phone.session.deleteAccount()

    expect(phone.state().phase).toBe('deleting')
    expect(phone.files()).toHaveLength(1)
  }
)
