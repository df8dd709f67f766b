import { ApiError } from '@cuepin/core'
import { createMemorySyncApi } from '@cuepin/dev/memorySyncApi'
import { mapValues } from 'es-toolkit'

export const ACCOUNT = {
  id: '7d1f0c52-3b1e-4c57-9a0e-5f2d8c6b4a91',
  email: 'viewer@example.org',
  createdAt: 1_700_000_000_000
}

/** A server with one account. A test may replace any call, as in `server.sync.push = …`. */
export function createMemoryServer(overrides = {}) {
  const defaults = {
    auth: {
      start: async ({ state }) => ({ url: `https://cuepin.example.org/sign-in?state=${state}` }),
      exchange: async () => ({ token: 'token', user: ACCOUNT }),
      signOut: async () => {}
    },
    account: { remove: async () => void Object.assign(calls.sync, createMemorySyncApi()) },
    sync: createMemorySyncApi(),
    summaries: {
      features: async () => ({ summaries: false, youtube: false }),
      allowance: async () => ({ remainingToday: 20 }),
      request: unavailable,
      get: unavailable
    }
  }
  const calls = mapValues(defaults, (resource, name) => ({ ...resource, ...overrides[name] }))

  return {
    ...calls,

    /** The live rows of one table, such as 'clips'. */
    rows: async (table) => {
      const { changes } = await calls.sync.pull({ since: 0 })
      return changes
        .filter((change) => change.table === table && change.op === 'upsert')
        .map(({ payload }) => payload)
    },

    connect: ({ onUnauthorized }) =>
      mapValues(calls, (resource) =>
        mapValues(resource, (_call, name) => async (...args) => {
          try {
            return await resource[name](...args)
          } catch (error) {
            if (error.status === 401) onUnauthorized?.(error)
            throw error
          }
        })
      )
  }
}

async function unavailable() {
  throw new ApiError(503, 'unavailable', 'The server is not available. Try again in a moment.')
}
