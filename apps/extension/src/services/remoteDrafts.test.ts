import { withDraft } from '@cuepin/library'
import { expect, test } from 'vitest'
import { copyDrafts } from './remoteDrafts'

const words = (text) => ({ kind: 'words', subject: 'clip', fields: { text } })

function backgroundWith(drafts = []) {
  return {
    list: async () => drafts,
    put: async (draft) => void (drafts = withDraft(drafts, draft))
  }
}

test('a page shows what another page typed after it', async () => {
  const background = backgroundWith()
  const panel = copyDrafts(background)
  await panel.put(words('half'))
  await copyDrafts(background).put(words('half and the rest'))
  await panel.refresh()

  expect(panel.store.getState()).toEqual([words('half and the rest')])
})

test('typing that is still on its way is not undone by an older update', async () => {
  const page = copyDrafts({ ...backgroundWith([words('a')]), put: () => new Promise(() => {}) })
  void page.put(words('ab'))
  await page.refresh()

  expect(page.store.getState()).toEqual([words('ab')])
})

test('typing that the background could not store stays on screen', async () => {
  const page = copyDrafts({ ...backgroundWith(), put: () => Promise.reject(new Error('full')) })
  await page.put(words('kept')).catch(() => {})
  await page.refresh()

  expect(page.store.getState()).toEqual([words('kept')])
})
