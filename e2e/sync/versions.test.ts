import { noteFromText, PROTOCOL_VERSION } from '@cuepin/core'
import { pick, uniq } from 'es-toolkit'
import { describe, expect, test, vi } from 'vitest'
import { openDevice, sync } from './support/device.ts'
import { edited, video, withoutPartTimes } from './support/rows.ts'
import { later, storiesOnRealServer } from './support/story.ts'

const twoDevices = await storiesOnRealServer()

describe('a client that names no version, and knows only `updatedAt`,', () => {
  const FIELDS = ['id', 'videoId', 'boardId', 'startMs', 'endMs', 'note', 'source', 'createdAt']

  async function withSimpleClient() {
    const story = await twoDevices()
    const { token } = await story.server.signIn(story.user.email)
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' }
    const call = async (path, init?) =>
      (await fetch(story.server.url + path, { headers, ...init })).json()

    const pull = async () => (await call('/sync/pull')).changes
    const clip = pick((await pull()).find(({ rowId }) => rowId === story.id).payload, FIELDS)
    async function push(op, fields, query = '') {
      const payload = { updatedAt: Date.now(), ...fields }
      const body = JSON.stringify({ changes: [{ table: 'clips', rowId: clip.id, op, payload }] })
      return call(`/sync/push${query}`, { method: 'POST', body })
    }
    return { ...story, clip, pull, push }
  }

  test('has its later row stored', async () => {
    const { phone, clip, push } = await withSimpleClient()
    const { results } = await push('upsert', { ...clip, note: noteFromText('Second') })
    await sync(phone)
    expect([results, await phone.notes()]).toEqual([[{ outcome: 'stored' }], ['Second']])
  })

  test('loses to a later edit', async () => {
    const { phone, id, clip, push } = await withSimpleClient()
    await phone.edit(id, { endMs: 10_000 })
    await sync(phone)
    const { results } = await push('upsert', { ...clip, endMs: 5000, updatedAt: Date.now() - 1 })
    expect(results).toMatchObject([{ outcome: 'merged', change: { payload: { endMs: 10_000 } } }])
  })

  test('undoes nothing by repeating a push', async () => {
    const { phone, id, clip, push } = await withSimpleClient()
    await phone.edit(id, { endMs: 10_000 })
    later()
    const rewritten = { ...clip, note: noteFromText('Second') }
    await push('upsert', rewritten)
    await sync(phone)
    await push('upsert', rewritten)
    await sync(phone)
    expect(await phone.clip(id)).toMatchObject({ endMs: 10_000, note: rewritten.note })
  })

  test('does not remove an automatic link by sending its old copy of the video', async () => {
    const { phone, api } = await twoDevices()
    const captured = video({ durationMs: 600_000 })
    await api.push({ changes: [edited(captured, { title: 'Tides, part 2' })] })
    await sync(phone)
    await phone.library.videos.linkAutomatically(captured.rowId, { youtubeVideoId: 'Qw8_zX-41aB' })
    await sync(phone)
    await api.push({ changes: [{ ...captured, payload: withoutPartTimes(captured.payload) }] })
    expect((await api.fetchRow(captured)).payload.youtubeVideoId).toBe('Qw8_zX-41aB')
  })

  test('does not erase a field that it does not know', async () => {
    const { phone, id, clip, push } = await withSimpleClient()
    const boardId = await phone.addBoard('Thesis')
    await phone.edit(id, { boardId })
    await sync(phone)
    const { sortOrder } = await phone.clip(id)
    later()
    await push('upsert', { ...clip, boardId, endMs: 5000 })
    await sync(phone)
    expect(await phone.clip(id)).toMatchObject({ endMs: 5000, sortOrder })
  })

  test('deletes all that is older than its deletion', async () => {
    const { phone, id, push } = await withSimpleClient()
    await phone.writeNote(id, 'Second')
    later()
    await push('delete')
    await sync(phone)
    expect(await phone.notes()).toEqual([])
  })

  test.each([
    ['deleted', () => {}],
    ['deleted for good', ({ api, id }) => api.eraseDeletedClip(id)]
  ])('brings back a clip that was %s by sending it with a later time', async (_how, erase) => {
    const story = await withSimpleClient()
    await story.push('delete')
    await erase(story)
    later()
    await story.push('upsert', story.clip)
    await sync(story.phone)
    expect(await story.phone.notes()).toEqual(['First'])
  })

  test('does not bring back an erased clip by sending it with the time that it had', async () => {
    const { phone, id, api, clip, push } = await withSimpleClient()
    await phone.edit(id, { endMs: 5000 })
    const [{ updatedAt }] = await phone.library.clips.remove([id])
    await phone.flush()
    await api.eraseDeletedClip(id)
    const { results } = await push('upsert', { ...clip, endMs: 5000, updatedAt })
    expect(results).toMatchObject([{ change: { op: 'delete' } }])
  })

  test('pulls only the tables of version 1', async () => {
    const { phone, id, pull } = await withSimpleClient()
    await phone.library.clips.setLink(id, { youtubeVideoId: 'Qw8_zX-41aB', title: 'Tides' })
    await sync(phone)
    expect(uniq((await pull()).map(({ table }) => table)).sort()).toEqual(['clips', 'videos'])
  })

  test('is told to wait if it names a version that the server lacks', async () => {
    const { clip, push } = await withSimpleClient()
    const { error } = await push('upsert', clip, `?version=${PROTOCOL_VERSION + 1}`)
    expect(error.code).toBe('server-too-old')
  })
})

describe('a device whose server is older', () => {
  async function onOlderServer() {
    const { api, desktop } = await twoDevices()
    const phone = await openDevice(api)
    const pull = vi.spyOn(phone.api, 'pull')
    pull.mockImplementation(async (request) => ({ ...(await api.pull(request)), version: 1 }))
    await phone.addClip('Waiting')
    await sync(phone, desktop)
    return { phone, desktop, updateServer: () => pull.mockRestore() }
  }

  test('pushes nothing, and says that the server needs an update', async () => {
    const { phone, desktop } = await onOlderServer()
    expect(await desktop.notes()).toEqual(['First'])
    expect(phone.status().problem).toMatch(/^The server needs an update/)
  })

  test('sends its outbox once the server has been updated', async () => {
    const { phone, desktop, updateServer } = await onOlderServer()
    updateServer()
    await sync(phone, desktop)
    expect(await desktop.notes()).toEqual(['First', 'Waiting'])
  })
})

test('a device whose cursor is ahead of the server sends what the server has lost', async () => {
  const { phone, api, server, user } = await twoDevices()
  await server.db.deleteFrom('library_rows').where('user_id', '=', user.id).execute()
  await server.db.updateTable('users').set({ last_stamp: 0 }).where('id', '=', user.id).execute()
  await phone.addClip('Second')

  const newPhone = await openDevice(api)
  await sync(phone, newPhone)
  expect(await newPhone.notes()).toEqual(['First', 'Second'])
})
