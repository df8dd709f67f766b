import { NO_BOARD } from '@cuepin/library'
import { expect, test } from 'vitest'
import { sync } from './support/device.ts'
import { later, storiesOnRealServer } from './support/story.ts'

const twoDevices = await storiesOnRealServer()

test('when two offline devices each make "Thesis", the second becomes "Thesis (2)"', async () => {
  const { phone, desktop } = await twoDevices()
  await phone.addBoard('Thesis')
  const id = await desktop.addClip('Filed', await desktop.addBoard('Thesis'))
  await sync(phone, desktop, phone)
  expect(await desktop.boardNames()).toEqual(['Thesis', 'Thesis (2)'])
  expect((await phone.clip(id)).board.name).toBe('Thesis (2)')
})

test('names that differ only in case, spaces or how an accent is typed are one name', async () => {
  const { phone, desktop } = await twoDevices()
  await phone.addBoard('th\u00e8se')
  await desktop.addBoard(' THE\u0300SE ')
  await sync(phone, desktop)
  expect(await desktop.boardNames()).toEqual(['THE\u0300SE (2)', 'th\u00e8se'])
})

test('a numbered name stays within 40 characters', async () => {
  const { phone, desktop } = await twoDevices()
  await phone.addBoard('🌊'.repeat(40))
  await desktop.addBoard('🌊'.repeat(40))
  await sync(phone, desktop)
  expect(await desktop.boardNames()).toContain(`${'🌊'.repeat(36)} (2)`)
})

test('two boards can swap their names offline', async () => {
  const { phone, desktop } = await twoDevices()
  const [first, second] = [await phone.addBoard('Ebb'), await phone.addBoard('Flood')]
  await sync(phone)
  await phone.library.boards.edit(first, { name: 'Slack' })
  await phone.library.boards.edit(second, { name: 'Ebb' })
  await phone.library.boards.edit(first, { name: 'Flood' })
  await sync(phone, desktop)
  expect(await desktop.library.boards.list()).toMatchObject([
    { id: first, name: 'Flood' },
    { id: second, name: 'Ebb' }
  ])
})

test("a deleted board's name is free again", async () => {
  const { phone, desktop } = await twoDevices()
  const boardId = await phone.addBoard('Thesis')
  await sync(phone)
  await phone.library.boards.remove(boardId, 'move')
  await phone.addBoard('Thesis')
  await sync(phone, desktop)
  expect(await desktop.boardNames()).toEqual(['Thesis'])
})

test('deleting a board with its clips spares one that the other device added since', async () => {
  const { phone, desktop, id } = await twoDevices()
  const boardId = await phone.addBoard('Thesis')
  await phone.edit(id, { boardId })
  await sync(phone, desktop)
  await desktop.addClip('Added since', boardId)
  later()
  await phone.library.boards.remove(boardId, 'delete')
  later()
  await sync(desktop, phone, desktop)
  expect(await desktop.notes({ boardId: NO_BOARD })).toEqual(['Added since'])
  expect(await phone.notes({ boardId: NO_BOARD })).toEqual(['Added since'])
})
