import type { Fetch } from '@cuepin/youtube/send'
import { fetch, ProxyAgent } from 'undici'

/** A `fetch` that goes through the operator's proxy, if there is one. */
export function fetchThrough(proxyUrl: string | undefined): Fetch {
  const dispatcher = proxyUrl ? new ProxyAgent(proxyUrl) : undefined
  return (url, options) => fetch(url, { ...options, dispatcher })
}
