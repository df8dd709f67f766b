import { fetch, ProxyAgent, type RequestInit, type Response as Answer } from 'undici'
import { ServiceError } from '../serviceError.ts'

const YOUTUBE_ORIGIN = 'https://www.youtube.com'

/** YouTube turns an address away with a refusal, or with a redirect to a page that asks for proof. */
const BLOCKED_STATUSES = [302, 303, 403, 429]

export type Transport = (url: URL, init: RequestInit) => Promise<Answer>

export function transportThrough(proxyUrl: string | undefined): Transport {
  const dispatcher = proxyUrl ? new ProxyAgent(proxyUrl) : undefined
  return (url, init) => fetch(url, { ...init, dispatcher })
}

/** A `fetch` that goes only to YouTube, gives up in time, and says why an answer is of no use. */
export function createYouTubeFetch(send: Transport, timeoutMs: number): typeof globalThis.fetch {
  async function exchange(url: URL, request: Request): Promise<{ status: number; body: string }> {
    try {
      const answer = await send(url, {
        method: request.method,
        headers: Object.fromEntries(request.headers),
        body: request.body && (await request.text()),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs)
      })
      return { status: answer.status, body: await answer.text() }
    } catch (cause) {
      throw new ServiceError('youtube-failed', 'YouTube did not answer', cause)
    }
  }

  return async (input, init) => {
    const request = new Request(input, init)
    const url = new URL(request.url)
    if (url.origin !== YOUTUBE_ORIGIN) {
      throw new ServiceError('youtube-failed', 'An answer pointed to an address outside YouTube')
    }

    const { status, body } = await exchange(url, request)
    if (status !== 200) {
      const code = BLOCKED_STATUSES.includes(status) ? 'youtube-blocked' : 'youtube-failed'
      throw new ServiceError(code, `YouTube answered with status ${status}`)
    }
    if (body === '') throw new ServiceError('youtube-blocked', 'YouTube answered with no content')
    return new Response(body)
  }
}
