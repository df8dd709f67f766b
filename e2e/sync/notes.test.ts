import { MAX_NOTE_CHARACTERS, MAX_NOTE_DEPTH, noteFromText, upsertOf } from '@cuepin/core'
import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { sync } from './support/device.ts'
import { later, storiesOnRealServer } from './support/story.ts'

const twoDevices = await storiesOnRealServer()

/** Edits a note as a client would that knows nothing of the note's own time. */
async function writeFromOtherClient(api, id, note) {
  const { payload } = await api.fetchRow({ table: 'clips', rowId: id })
  const change = upsertOf('clips', {
    ...payload,
    note,
    noteUpdatedAt: undefined,
    updatedAt: Date.now()
  })
  return (await api.push({ changes: [change] })).results[0]
}

test('filing a clip on the phone does not undo a note written on the desktop', async () => {
  const { phone, desktop, id } = await twoDevices()
  await desktop.writeNote(id, 'From the desktop')
  later()
  const boardId = await phone.addBoard('Thesis')
  await phone.edit(id, { boardId })
  await sync(phone, desktop, phone)
  expect(await phone.notes({ boardId })).toEqual(['From the desktop'])
  expect(await desktop.notes({ boardId })).toEqual(['From the desktop'])
})

test('the note that loses a conflict is among the earlier versions', async () => {
  const { phone, desktop, id } = await twoDevices()
  await phone.writeNote(id, 'From the phone')
  later()
  await desktop.writeNote(id, 'From the desktop')
  await sync(desktop, phone)
  expect(await phone.notes()).toEqual(['From the desktop'])
  expect(await phone.earlierNotes(id)).toEqual(['From the phone', 'First'])
})

test("a client that sends no time for the note gets the row's", async () => {
  const { phone, id, api } = await twoDevices()
  await writeFromOtherClient(api, id, noteFromText('From elsewhere'))
  await sync(phone)
  expect(await phone.notes()).toEqual(['From elsewhere'])
})

test('a note of 5,000 characters as a person counts them arrives whole', async () => {
  const { phone, desktop, id } = await twoDevices()
  const families = '👨‍👩‍👧'.repeat(MAX_NOTE_CHARACTERS)
  await phone.writeNote(id, families)
  await sync(phone, desktop)
  expect(await desktop.notes()).toEqual([families])
})

test('a note that arrives is found by its words, and not by its JSON', async () => {
  const { desktop } = await twoDevices()
  expect(await desktop.notes({ search: 'first' })).toEqual(['First'])
  expect(await desktop.notes({ search: 'paragraph' })).toEqual([])
})

const documentOf = (node) => JSON.stringify({ type: 'doc', content: [node] })
const paragraphOf = (text, marks?) => ({
  type: 'paragraph',
  content: [{ type: 'text', text, marks }]
})

test('a note with a NUL and half an emoji syncs, and can become an earlier version', async () => {
  const { phone, desktop, id } = await twoDevices()
  await phone.edit(id, { note: documentOf(paragraphOf('Neap\0 \ud83c')) })
  await sync(phone, desktop)
  await desktop.writeNote(id, 'Clean')
  await sync(desktop)
  expect(await desktop.earlierNotes(id)).toEqual([expect.stringContaining('Neap'), 'First'])
})

const tooDeep = range(MAX_NOTE_DEPTH).reduce(
  (node) => ({ type: 'blockquote', content: [node] }),
  paragraphOf('Deep')
)

test.each([
  ['is too long', paragraphOf('a'.repeat(MAX_NOTE_CHARACTERS + 1)), 'at most 5,000 characters'],
  ['is too large', paragraphOf('a', Array(20_000).fill({ type: 'bold' })), 'too large'],
  ['is nested too deeply', tooDeep, 'too many levels'],
  ['has an unknown node', { type: 'image' }, 'does not know'],
  [
    'links to a script',
    paragraphOf('a', [{ type: 'link', attrs: { href: 'javascript:go()' } }]),
    'does not know'
  ]
])('a note that %s is refused, and reaches no device', async (_what, node, reason) => {
  const { phone, id, api } = await twoDevices()
  expect((await writeFromOtherClient(api, id, documentOf(node))).reason).toContain(reason)
  await sync(phone)
  expect(await phone.notes()).toEqual(['First'])
})
