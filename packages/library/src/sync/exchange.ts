import { ApiError } from '@cuepin/core'
import { pullChanges } from './pull.ts'
import { pushOutbox } from './push.ts'
import type { Run } from './remote.ts'
import { ServerRestored } from './takeReply.ts'

/** Sends this device's changes, then brings in everyone else's. */
export async function exchange(run: Omit<Run, 'pushed'>): Promise<void> {
  try {
    await pushThenPull({ ...run, pushed: [] })
  } catch (error) {
    if (!(error instanceof ServerRestored)) throw error
    await exchange(run)
  }
}

async function pushThenPull(run: Run): Promise<void> {
  try {
    await pushOutbox(run)
  } catch (error) {
    // A push that keeps failing must not keep the other devices' changes out.
    if (error instanceof ApiError && error.status !== 401) await pullChanges(run)
    throw error
  }
  await pullChanges(run)
}
