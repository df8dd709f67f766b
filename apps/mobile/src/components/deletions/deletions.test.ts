import { ApiError, noteFromText, upsertOf } from '@cuepin/core'
import { addClip } from '@test/clips'
import { press } from '@test/controls'
import { openApp } from '@test/openApp'
import { act, screen, waitFor } from '@testing-library/react-native'

/** Opens Recently deleted from Settings, a moment after clips with these notes were deleted. */
async function openRecentlyDeleted(notes, options = {}) {
  const app = await openApp({
    route: '/settings',
    seed: async (library) => {
      for (const [index, note] of notes.entries()) {
        await library.clips.remove([await addClip(library, { note, startMs: index * 60_000 })])
      }
    },
    ...options
  })
  await press(/Recently deleted/)
  return app
}

test('lists a clip that was deleted a moment ago, with the days that it has left', async () => {
  await openRecentlyDeleted(['A slip of the thumb'])
  expect(await screen.findByText('A slip of the thumb')).toBeVisible()
  expect(screen.getByText('30 days left')).toBeVisible()
})

test('Restore moves a clip back to the library', async () => {
  const { library } = await openRecentlyDeleted(['Wanted'])
  await press(/^Restore 0:00/)
  expect(await screen.findByText('Nothing deleted')).toBeVisible()
  expect(await library.clips.list({})).toMatchObject([{ note: noteFromText('Wanted') }])
})

test('Delete for good erases one clip, after asking', async () => {
  const { server } = await openRecentlyDeleted(['Erased', 'Kept'])
  await press(/^Delete 0:00.* for good/)
  await press('Delete for good')
  await waitFor(() => expect(screen.queryByText('Erased')).toBeNull())
  expect((await server.sync.listDeletedClips(0)).clips).toHaveLength(1)
})

test('Delete all erases every clip, after asking', async () => {
  await openRecentlyDeleted(['First', 'Second'])
  await press('Delete all')
  await press('Delete all for good')
  expect(await screen.findByText('Nothing deleted')).toBeVisible()
})

test('says that it needs the network', async () => {
  const { network } = await openRecentlyDeleted(['Wanted'])
  await act(() => network.setOnline(false))
  expect(await screen.findByText('You are offline')).toBeVisible()
})

test('loads when the network returns', async () => {
  const { network } = await openRecentlyDeleted(['Wanted'])
  await act(() => network.setOnline(false))
  await screen.findByText('You are offline')
  await act(() => network.setOnline(true))
  expect(await screen.findByText('Wanted')).toBeVisible()
})

test("gives the server's reason when it cannot load", async () => {
  const listDeletedClips = () => Promise.reject(new ApiError(503, 'busy', 'The server is busy'))
  await openRecentlyDeleted([], { backend: { sync: { listDeletedClips } } })
  expect(await screen.findByText('The server is busy')).toBeVisible()
})

describe('a deletion that another device overruled', () => {
  const NOTICE = /You deleted the clip at 1:00–1:30 of “Entropy”, but another device changed/

  const openOverruled = () =>
    openApp({
      seed: async (library, { server }) => {
        const id = await addClip(library)
        await library.sync.run()
        await library.clips.remove([id])
        const [clip] = await server.rows('clips')
        const edit = { note: noteFromText('Still wanted'), updatedAt: clip.updatedAt + 1 }
        await server.sync.push({ changes: [upsertOf('clips', { ...clip, ...edit })] })
        await library.sync.flush()
      }
    })

  test('is reported in the Library', async () => {
    await openOverruled()
    expect(await screen.findByText(NOTICE)).toBeVisible()
  })

  test('is reported only until OK is pressed', async () => {
    await openOverruled()
    await press('OK')
    await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull())
  })
})
