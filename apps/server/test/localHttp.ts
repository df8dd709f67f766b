import { once } from 'node:events'
import { createServer, type IncomingHttpHeaders } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import { onTestFinished } from 'vitest'

export interface LocalRequest {
  url: URL
  headers: IncomingHttpHeaders
  body: string
}

/** A body that is not a string is sent as JSON. A silent server never answers. */
export type LocalAnswer =
  { status?: number; headers?: Record<string, string>; body?: unknown } | 'silence'

/** An HTTP server on a free port, which lasts until the end of the test. */
export async function serveLocally(answerTo: (request: LocalRequest) => LocalAnswer) {
  const requests: LocalRequest[] = []
  const server = createServer(async (incoming, response) => {
    const url = new URL(incoming.url ?? '', 'http://127.0.0.1')
    const request = { url, headers: incoming.headers, body: await text(incoming) }
    requests.push(request)

    const answer = answerTo(request)
    if (answer === 'silence') return
    const { status = 200, headers, body = '' } = answer
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const close = () => void server.close().closeAllConnections()
  onTestFinished(close)
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    server,
    close
  }
}
