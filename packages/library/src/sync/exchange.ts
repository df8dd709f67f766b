import { ApiError, PROTOCOL_VERSION, SYNC_LIMITS, type PullReply } from '@cuepin/core'
import { linkAfterPull } from '../videos/automaticLinks.ts'
import { fillSpokenWords } from '../transcripts/fillSpokenWords.ts'
import { postponeDueEntries } from './backoff.ts'
import { nextBatch, refuseEntries, type OutboxEntry } from './outbox.ts'
import { readProgress } from './progress.ts'
import type { SyncRun } from './remote.ts'
import { storePullReply, storePushReply } from './storeReply.ts'

/** Sends this device's changes and brings in everyone else's, until neither side has any left. */
export async function exchange(run: SyncRun): Promise<void> {
  const { serverVersion, since: cursorAtStart } = await run.context.database.read(readProgress)
  // Only a reply can tell whether the server is new enough to be pushed to.
  if (serverVersion < PROTOCOL_VERSION) await backOffOnFailure(run, pullPages(run))

  // A pull can fill the outbox again, when it meets a restored server or brings a transcript.
  do {
    try {
      await pushOutbox(run)
    } catch (error) {
      // A push that keeps failing must not keep the other devices' changes out.
      if (isWorthRetrying(run, error)) await pullChanges(run, cursorAtStart)
      throw error
    }
    await pullChanges(run, cursorAtStart)
  } while ((await readBatch(run, 1)).length > 0)
}

async function pushOutbox(run: SyncRun): Promise<void> {
  let batchSize = SYNC_LIMITS.changesPerPush
  while (true) {
    const batch = await readBatch(run, batchSize)
    if (batch.length === 0) return
    try {
      const changes = batch.map(({ change }) => change)
      const reply = await backOffOnFailure(run, run.api.push({ changes }, run.signal))
      await storePushReply(run, batch, reply)
    } catch (error) {
      if (!isRefusedRequest(error)) throw error
      // A proxy in front of the server may allow less than the server does.
      if (error.status === 413 && batch.length > 1) batchSize = Math.ceil(batch.length / 2)
      else await refuseBatch(run, batch, error.message)
    }
  }
}

async function pullChanges(run: SyncRun, cursorAtStart: number): Promise<void> {
  const { database, device, announce } = run.context
  await pullPages(run)

  // Looking for links reads every unlinked video, which a run that changed nothing is spared.
  const { since } = await database.read(readProgress)
  if (since !== cursorAtStart) await linkAfterPull(run.context)
  if (await fillSpokenWords(database, device)) announce('sync')
}

async function pullPages(run: SyncRun): Promise<void> {
  const pull = (since: number): Promise<PullReply> => run.api.pull({ since }, run.signal)
  const { since } = await run.context.database.read(readProgress)

  let page = await pull(since)
  while (true) {
    // Fetching a page takes about as long as storing one, so the next is fetched meanwhile.
    const fetching = page.hasMore ? pull(page.since) : null
    const [outcome, nextPage] = await Promise.all([storePullReply(run, page), fetching])
    if (outcome === 'serverRestored') page = await pull(0)
    else if (nextPage) page = nextPage
    else return
  }
}

function readBatch({ context }: SyncRun, limit: number): Promise<OutboxEntry[]> {
  return context.database.read((sqlite) => nextBatch(sqlite, limit, context.device.now()))
}

async function refuseBatch(
  { context }: SyncRun,
  batch: OutboxEntry[],
  reason: string
): Promise<void> {
  const ids = batch.map(({ id }) => id)
  await context.database.write((sqlite) => refuseEntries(sqlite, ids, reason))
  context.announce('sync')
}

/** If the request that the outbox waits for fails, its entries use up an attempt and back off. */
async function backOffOnFailure<Reply>(run: SyncRun, request: Promise<Reply>): Promise<Reply> {
  const { database, device, announce } = run.context
  try {
    return await request
  } catch (error) {
    if (isWorthRetrying(run, error)) {
      await database.write((sqlite) => postponeDueEntries(sqlite, device.now()))
      announce('sync')
    }
    throw error
  }
}

/** No answer or a 5xx. Being stopped, going offline and waiting for the server's update are not. */
function isWorthRetrying({ signal, network }: SyncRun, error: unknown): boolean {
  if (signal.aborted || !network.isOnline() || !(error instanceof ApiError)) return false
  if (error.code === 'server-too-old') return false
  return error.status === null || error.status >= 500
}

/** A 4xx fails the rows that were sent. After a 401 they wait for the next sign-in. */
function isRefusedRequest(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false
  return error.status < 500 && error.status !== 401
}
