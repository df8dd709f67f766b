import { expect, test, vi } from 'vitest'
import { sendWith } from './send.ts'

async function fetchedFor(path) {
  const fetch = vi.fn(async () => new Response(''))
  await sendWith(fetch)({ path, method: 'GET', headers: {} })
  const [url, options] = fetch.mock.calls[0]
  return { url: new URL(url), options }
}

test('a request carries no cookie', async () => {
  const { options } = await fetchedFor('/api/timedtext')
  expect(options.credentials).toBe('omit')
})

test.each(['/api/timedtext', '.example.invalid/', '@example.invalid/'])(
  'the path %s stays on YouTube',
  async (path) => {
    const { url } = await fetchedFor(path)
    expect(url.host).toBe('www.youtube.com')
  }
)
