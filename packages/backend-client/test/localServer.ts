import { once } from 'node:events'
import { createServer } from 'node:http'
import { onTestFinished } from 'vitest'

/** A server that gives one answer to every request, and keeps the requests. */
export async function serverAnswering(status, body) {
  const requests = []
  const server = createServer((request, response) => {
    requests.push(request)
    if (status === 'hang up') request.destroy()
    else response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => server.close())
  return { serverUrl: `http://127.0.0.1:${server.address().port}`, requests }
}
