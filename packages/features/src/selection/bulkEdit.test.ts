import { arrangeClips } from '@cuepin/library'
import { testLibrary } from '@cuepin/library/test/testLibrary'
import { range } from 'es-toolkit'
import { expect, onTestFinished, test, vi } from 'vitest'
import {
  bringBackClips,
  moveClips,
  removeClips,
  undoWithProgress,
  useBulkEditProgress
} from './bulkEdit.ts'

/** A library with more clips than one batch holds, in which each edit takes a second. */
async function slowLibrary() {
  const library = await testLibrary()
  const ids = []
  for (const number of range(250)) ids.push((await library.addClip({ note: `${number}` })).id)

  vi.useFakeTimers({ toFake: ['performance'] })
  onTestFinished(() => void vi.useRealTimers())
  library.subscribe(() => vi.advanceTimersByTime(1000))
  return { library, ids }
}

test('clips that are moved in several batches keep their order', async () => {
  const { library, ids } = await slowLibrary()
  const boardId = await library.addBoard('Thesis')
  await moveClips(library, [...ids].reverse(), boardId)
  expect(await library.clips.ids({ boardId, sort: 'board' })).toEqual(ids)
})

test('a long edit shows its progress until it ends', async () => {
  const { library, ids } = await slowLibrary()
  const shown = []
  onTestFinished(useBulkEditProgress.subscribe((progress) => shown.push(progress?.done)))
  await removeClips(library, ids)
  expect(shown).toEqual([0.4, 0.8, undefined])
})

test('Cancel stops after the batch that is under way', async () => {
  const { library, ids } = await slowLibrary()
  onTestFinished(useBulkEditProgress.subscribe((progress) => progress?.cancel()))
  expect(await removeClips(library, ids)).toHaveLength(200)
  expect(await library.clips.count({})).toBe(50)
})

test('Undo brings back every batch', async () => {
  const { library, ids } = await slowLibrary()
  await bringBackClips(library, await removeClips(library, ids), vi.fn())
  expect(await library.clips.count({})).toBe(250)
})

test('an Undo that is cancelled says how many clips are back', async () => {
  const { library, ids } = await slowLibrary()
  const removed = await removeClips(library, ids)
  const showToast = vi.fn()
  onTestFinished(useBulkEditProgress.subscribe((progress) => progress?.cancel()))
  await bringBackClips(library, removed, showToast)
  expect(showToast).toHaveBeenCalledWith('200 clips restored. The rest go to Recently deleted.')
})

test('undoing a sort shows its progress, and no Cancel', async () => {
  const { library, ids } = await slowLibrary()
  const shown = []
  onTestFinished(useBulkEditProgress.subscribe((progress) => shown.push(progress)))
  await undoWithProgress((onProgress) => arrangeClips(library, ids, onProgress))
  expect(shown.slice(-2)).toEqual([{ label: 'Undoing…', done: 0.8 }, null])
})
