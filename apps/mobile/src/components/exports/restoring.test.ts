import { ApiError, deletionOf } from '@cuepin/core'
import { addBoard } from '@test/clips'
import { advanceTime, button, press, sharedFile } from '@test/controls'
import { openApp } from '@test/openApp'
import { act, screen, waitFor } from '@testing-library/react-native'

/** Settings, on a library of one board and two clips that has just been backed up. */
async function backUp() {
  const app = await openApp({
    route: '/settings',
    seed: (library) => addBoard(library, 'Thesis', ['Tides', 'Entropy'])
  })
  await press(/Back up/)
  return { app, text: (await sharedFile(app.files)).text }
}

async function inAnotherAccount() {
  const { app, text } = await backUp()
  await app.view.unmount()
  return { app: await openApp({ route: '/settings' }), text }
}

async function choose({ files }, text) {
  const bytes = Buffer.from(text)
  files.pick.mockResolvedValue({ size: bytes.length, bytes: async () => bytes })
  await press(/Restore/)
}

test('a restore shows what it will add before it adds anything', async () => {
  const { app, text } = await inAnotherAccount()
  await choose(app, text)

  expect(await screen.findByText('Adds 2 clips')).toBeVisible()
  expect(screen.getByText('Adds 1 board')).toBeVisible()
  expect(await app.library.clips.ids({})).toEqual([])
})

test('a confirmed restore fills the library and says what it added', async () => {
  const { app, text } = await inAnotherAccount()
  await choose(app, text)
  await press('Restore backup')

  expect(await screen.findByRole('button', { name: /Restored 2 clips and 1 board/ })).toBeVisible()
  expect(await app.library.boards.list()).toMatchObject([{ name: 'Thesis', clipCount: 2 }])
})

test('a backup that the library already has offers nothing to restore', async () => {
  const { app, text } = await backUp()
  await choose(app, text)

  expect(await screen.findByRole('heading', { name: 'Nothing to restore' })).toBeVisible()
})

test('a clip that another device has just deleted is offered back', async () => {
  const { app, text } = await backUp()
  const [id] = await app.library.clips.ids({})
  await app.server.sync.push({ changes: [deletionOf('clips', id, { updatedAt: Date.now() })] })
  await choose(app, text)

  await app.user.press(await screen.findByRole('switch', { name: /Bring back 1 clip/ }))
  await press('Restore backup')

  expect(await screen.findByRole('button', { name: /Restored 1 clip/ })).toBeVisible()
  expect(await app.library.clips.ids({})).toContain(id)
})

test('a board that was deleted alone is offered back, and gets its clips again', async () => {
  const { app, text } = await backUp()
  const [{ id }] = await app.library.boards.list()
  await act(() => app.library.boards.remove(id, 'move'))
  await choose(app, text)

  await app.user.press(await screen.findByRole('switch', { name: /Bring back 1 board/ }))
  await press('Restore backup')

  await screen.findByRole('button', { name: /Restored 1 board/ })
  expect(await app.library.boards.list()).toMatchObject([{ name: 'Thesis', clipCount: 2 }])
})

test('a library that has never loaded is not backed up without a warning', async () => {
  const pull = () => Promise.reject(new ApiError(503, 'busy', 'The server is busy'))
  await openApp({ route: '/settings', backend: { sync: { pull } } })

  await press(/Back up/)

  expect(await screen.findByText('Your library has not loaded')).toBeOnTheScreen()
})

async function skipTheSync() {
  await screen.findByRole('progressbar', { name: 'Syncing first…' })
  await advanceTime(3100)
  await press('Skip')
}

test('a backup can skip a sync that hangs, and says what it may lack', async () => {
  const app = await openApp({ route: '/settings', seed: (library) => library.sync.run() })
  app.server.sync.pull = () => new Promise(() => {})
  await press(/Back up/)

  await skipTheSync()
  await sharedFile(app.files)

  expect(await screen.findByText(/may lack what your other devices saved/)).toBeVisible()
})

test('offline, the question warns that it could not sync first', async () => {
  const { app, text } = await inAnotherAccount()
  await act(() => app.network.setOnline(false))
  await choose(app, text)

  expect(await screen.findByText(/could not sync first/)).toBeVisible()
  expect(button('Restore backup')).toBeEnabled()
})

test('a restore can skip a sync that hangs', async () => {
  const { app, text } = await backUp()
  app.server.sync.pull = () => new Promise(() => {})
  await choose(app, text)

  await skipTheSync()

  expect(await screen.findByText(/could not sync first/)).toBeVisible()
})

test('Cancel stops a backup before its file is finished', async () => {
  const { files } = await openApp({ route: '/settings' })
  files.write.mockImplementationOnce(() => new Promise(() => {}))
  await press(/Back up/)
  await waitFor(() => expect(files.write).toHaveBeenCalled())

  await press('Cancel')

  await expect(Array.fromAsync(files.write.mock.lastCall[0].parts)).rejects.toThrow('cancelled')
})

test('Cancel stops a restore, and keeps what it had restored', async () => {
  const { app, text } = await inAnotherAccount()
  const { restoreChunk } = app.library.backups
  const slowDisk = Promise.withResolvers()
  app.library.backups.restoreChunk = (...call) => slowDisk.promise.then(() => restoreChunk(...call))
  await choose(app, text)
  await press('Restore backup')

  await press('Cancel')
  slowDisk.resolve()
  await advanceTime(1000)

  expect(await app.library.boards.list()).toMatchObject([{ name: 'Thesis', clipCount: 0 }])
})

test('a damaged file is refused with the cause, and changes nothing', async () => {
  const { app, text } = await inAnotherAccount()
  await choose(app, text.slice(0, -40))

  expect(await screen.findByText(/it was cut short/)).toBeVisible()
  expect(await app.library.boards.list()).toEqual([])
})
