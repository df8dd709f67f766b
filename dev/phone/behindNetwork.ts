import type { Backend } from '@cuepin/backend-client'
import { ApiError } from '@cuepin/core'
import type { Network } from '@cuepin/library'
import { mapValues } from 'es-toolkit'

type Calls = Record<string, Record<string, (...args: unknown[]) => Promise<unknown>>>

const NO_ANSWER = 'The server cannot be reached. Check your connection.'

/** The same backend, but no call gets through while the network is switched off. */
export function behindNetwork(backend: Backend, network: Network): Backend {
  const calls: Calls = mapValues(backend as unknown as Calls, (resource) =>
    mapValues(resource, (call) => async (...args: unknown[]) => {
      if (!network.isOnline()) throw new ApiError(null, 'unreachable', NO_ANSWER)
      return call(...args)
    })
  )
  return calls as unknown as Backend
}
