import { setImmediate as settle } from 'node:timers/promises'
import { QueryClient, QueryObserver } from '@tanstack/react-query'
import { expect, onTestFinished, test, vi } from 'vitest'
import { createStore } from 'zustand/vanilla'
import { asBulkWrite, followLibrary } from './followLibrary.ts'

/** A screen that shows a count, each read of which lasts until the test finishes it. */
function openScreen() {
  const count = createStore(() => 0)
  const queryClient = new QueryClient()
  const reads = []
  const screen = new QueryObserver(queryClient, {
    queryKey: ['library', 'count'],
    queryFn: () => {
      const seen = count.getState()
      return new Promise((resolve) => reads.push(() => resolve(seen)))
    }
  })
  screen.subscribe(() => {})
  onTestFinished(followLibrary(count, queryClient))

  return {
    reads,
    shown: () => screen.getCurrentResult().data,
    change: () => settle(count.setState((before) => before + 1)),
    finishRead: () => settle(reads.at(-1)())
  }
}

test('reads again when a change comes during the first read', async () => {
  const { change, finishRead, shown } = openScreen()

  await change()
  await finishRead()
  await finishRead()

  expect(shown()).toBe(1)
})

test('answers a burst of changes with one more read', async () => {
  const { change, finishRead, reads, shown } = openScreen()
  await finishRead()

  for (let step = 0; step < 50; step++) await change()
  await finishRead()
  await finishRead()

  expect({ shown: shown(), reads: reads.length }).toEqual({ shown: 50, reads: 3 })
})

test('shows what it has read while changes keep coming', async () => {
  const { change, finishRead, shown } = openScreen()
  await finishRead()

  await change()
  await change()
  await finishRead()

  expect(shown()).toBe(1)
})

/** The screen has read a bulk write's first batch, and the clock stands still. */
async function duringBulkWrite() {
  vi.useFakeTimers({ toFake: ['performance'] })
  const job = Promise.withResolvers()
  void asBulkWrite(() => job.promise)
  const endJob = () => settle(job.resolve())
  onTestFinished(async () => {
    await endJob()
    vi.useRealTimers()
  })

  const screen = openScreen()
  await screen.finishRead()
  await screen.change()
  await screen.finishRead()
  return { ...screen, endJob }
}

test('does not read after each batch of a bulk write', async () => {
  const { change, finishRead, shown } = await duringBulkWrite()

  await change()
  await finishRead()

  expect(shown()).toBe(1)
})

test('reads every two seconds during a bulk write', async () => {
  const { change, finishRead, shown } = await duringBulkWrite()

  vi.advanceTimersByTime(2000)
  await change()
  await finishRead()

  expect(shown()).toBe(2)
})

test('reads when a bulk write ends', async () => {
  const { change, endJob, finishRead, shown } = await duringBulkWrite()

  await change()
  await endJob()
  await finishRead()

  expect(shown()).toBe(2)
})
