// This module imports nothing, so that a content script can hold it and stay small.

export const YOUTUBE_ORIGIN = 'https://www.youtube.com'

export const ANSWER_TIMEOUT_MS = 15_000

/** A request and its answer are plain data, so that they can travel in an extension's message. */
export interface YouTubeRequest {
  /** With its query. A request names no host, so it can go nowhere but to YouTube. */
  path: string
  method: string
  headers: Record<string, string>
  body?: string
}

export interface YouTubeAnswer {
  status: number
  body: string
}

export type Send = (request: YouTubeRequest) => Promise<YouTubeAnswer>

type FetchOptions = Omit<YouTubeRequest, 'path'> &
  Pick<RequestInit, 'credentials' | 'redirect' | 'signal'>

export type Fetch = (
  url: string,
  options: FetchOptions
) => Promise<Pick<Response, 'status' | 'text'>>

/** Sends no cookie, so that YouTube is not told whose account is signed in. */
export function sendWith(fetch: Fetch): Send {
  return async ({ path, method, headers, body }) => {
    const response = await fetch(`${YOUTUBE_ORIGIN}/${path.replace(/^\//, '')}`, {
      method,
      headers,
      body,
      credentials: 'omit',
      redirect: 'manual',
      signal: AbortSignal.timeout(ANSWER_TIMEOUT_MS)
    })
    return { status: response.status, body: await response.text() }
  }
}
