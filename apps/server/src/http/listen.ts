import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'
import { InputError } from '@cuepin/core'
import type { ServerSettings } from '../settings.ts'

const FINISH_WITHIN_MS = 8000

const TIMEOUTS = {
  // Longer than a proxy keeps an idle connection, so it never reuses one that is being closed.
  keepAliveTimeout: 125_000,
  // A stalled upload holds up its user's queue. The apps give up after this long too.
  requestTimeout: 120_000
}

export interface Listener {
  port: number
  /** Takes no new request, and gives those under way a few seconds to finish. */
  close: () => Promise<void>
}

export async function listen(
  app: RequestListener,
  { HOST, PORT }: Pick<ServerSettings, 'HOST' | 'PORT'>
): Promise<Listener> {
  const http = createServer(TIMEOUTS, app)
  // Once closing has begun, a connection is not kept alive past its reply.
  http.on('request', (_request, response) => {
    response.on('close', () => {
      if (!http.listening) http.closeIdleConnections()
    })
  })
  try {
    await once(http.listen(PORT, HOST), 'listening')
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error
    throw new InputError('port-in-use', `Port ${PORT} is in use. Stop what holds it, or set PORT.`)
  }

  return {
    port: (http.address() as AddressInfo).port,
    close: async () => {
      const deadline = setTimeout(() => http.closeAllConnections(), FINISH_WITHIN_MS)
      await once(http.close(), 'close')
      clearTimeout(deadline)
    }
  }
}
