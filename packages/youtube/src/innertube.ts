import { ServiceError } from '@cuepin/core'
import { withTimeout } from 'es-toolkit'
import { Innertube, Log } from 'youtubei.js'
import {
  ANSWER_TIMEOUT_MS,
  YOUTUBE_ORIGIN,
  type Send,
  type YouTubeAnswer,
  type YouTubeRequest
} from './send.ts'

/**
 * YouTube turns an address away with a refusal, or with a redirect to a page that asks for proof.
 * A browser reports a redirect that it does not follow as status 0.
 */
const BLOCKED_STATUSES = [0, 302, 303, 403, 429]

/** Opens a client of youtubei.js, whose answers come in the given language. It sends no request. */
export function openInnertube(send: Send, language: string): Promise<Innertube> {
  // Its warnings quote whole search results, and our logs hold no titles.
  Log.setLevel(Log.Level.NONE)
  return Innertube.create({
    lang: language,
    fetch: asFetch(send),
    generate_session_locally: true,
    retrieve_innertube_config: false,
    retrieve_player: false
  })
}

function asFetch(send: Send): typeof fetch {
  return async (input, init) => {
    // React Native's Request hides its body, so that comes from `init`.
    const { url, method } = input instanceof Request ? input : new Request(input, init)
    const body = await bodyOfAnswer(send, {
      path: pathOf(new URL(url)),
      method,
      headers: Object.fromEntries(new Headers(init?.headers)),
      body: typeof init?.body === 'string' ? init.body : undefined
    })
    if (body === '') throw new ServiceError('youtube-blocked', 'YouTube answered with no content')
    return new Response(body)
  }
}

export function pathOf({ origin, pathname, search }: URL): string {
  if (origin !== YOUTUBE_ORIGIN) {
    throw new ServiceError('youtube-failed', 'An answer pointed to an address outside YouTube')
  }
  return pathname + search
}

/** Sends one request, gives up in time, and says why an answer is of no use. */
export async function bodyOfAnswer(send: Send, request: YouTubeRequest): Promise<string> {
  const { status, body } = await sendInTime(send, request)
  if (status === 200) return body
  const code = BLOCKED_STATUSES.includes(status) ? 'youtube-blocked' : 'youtube-failed'
  throw new ServiceError(code, `YouTube answered with status ${status}`)
}

async function sendInTime(send: Send, request: YouTubeRequest): Promise<YouTubeAnswer> {
  try {
    // A tab that the browser has frozen would neither answer nor time out by itself.
    return await withTimeout(() => send(request), ANSWER_TIMEOUT_MS)
  } catch (cause) {
    if (cause instanceof ServiceError) throw cause
    throw new ServiceError('youtube-failed', 'YouTube did not answer', cause)
  }
}
