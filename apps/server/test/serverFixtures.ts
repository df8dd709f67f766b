import { afterAll, onTestFinished } from 'vitest'
import { startTestServer } from './testServer.ts'

/** One server for all the tests of a file. */
export async function serverForFile(options?) {
  const server = await startTestServer(options)
  afterAll(server.close)
  return server
}

export async function serverForTest(options?) {
  const server = await startTestServer(options)
  onTestFinished(server.close)
  return server
}

/** Calls the API without the product's client, for requests that the client would never make. */
export async function call(server, method, path, { token, body, headers } = {}) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers
    },
    body: typeof body === 'object' ? JSON.stringify(body) : body
  })
  const text = await response.text()
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) }
}
