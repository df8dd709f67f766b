import { randomInt } from 'node:crypto'
import { once } from 'node:events'
import { availableParallelism } from 'node:os'
import { isMainThread, Worker, workerData } from 'node:worker_threads'
import { countOf } from '@cuepin/core'
import { chunk, range } from 'es-toolkit'
import { playHistories } from './histories/history.ts'

// npm run soak -- [how many histories] [the first one's seed]

/** Each has a server of its own, and all must fit in PostgreSQL's default 100 connections. */
const WORKERS = Math.min(availableParallelism(), 8)

if (isMainThread) {
  const [count = 10_000, firstSeed = randomInt(1e9)] = process.argv.slice(2).map(Number)
  const shares = chunk(range(firstSeed, firstSeed + count), Math.ceil(count / WORKERS))
  console.log(`Playing the histories of seeds ${firstSeed} to ${firstSeed + count - 1}`)

  // No history cuts the power, so no commit needs to wait for the disk.
  const env = { ...process.env, PGOPTIONS: '-c synchronous_commit=off' }
  const outcomes = await Promise.allSettled(
    shares.map((seeds) =>
      once(new Worker(import.meta.filename, { env, workerData: seeds }), 'exit')
    )
  )

  const failures = outcomes.filter(({ status }) => status === 'rejected')
  for (const { reason } of failures) console.error(reason)
  if (failures.length > 0) {
    console.error('To play a failing seed again: npm run soak -- 1 SEED')
    process.exit(1)
  }
  console.log(`${countOf(count, 'history', 'histories')} played, and none failed`)
} else {
  await playHistories(workerData)
}
