import { noteFromText, upsertOf } from '@cuepin/core'
import { addClip } from '@test/clips'
import { advanceTime } from '@test/controls'
import { openApp } from '@test/openApp'
import { act, screen } from '@testing-library/react-native'

async function openWithClip() {
  const app = await openApp({ seed: (library) => addClip(library, { note: 'First' }) })
  await act(() => app.library.sync.run())
  return app
}

async function writeElsewhere(server, text) {
  const [clip] = await server.rows('clips')
  const edited = { ...clip, note: noteFromText(text), updatedAt: clip.updatedAt + 1 }
  await act(() => server.sync.push({ changes: [upsertOf('clips', edited)] }))
}

test("another device's edit shows in the open app with no touch", async () => {
  const { server } = await openWithClip()
  await writeElsewhere(server, 'From the desktop')
  expect(await screen.findByText('From the desktop')).toBeVisible()
})

test('the app stops waiting for changes when it leaves the screen', async () => {
  const { library, server, phone } = await openWithClip()
  await act(() => phone.captureDevice.store.setState({ isAppInFront: false }))
  await writeElsewhere(server, 'From the desktop')
  await advanceTime(60_000)
  expect(await library.clips.list({})).toMatchObject([{ note: noteFromText('First') }])
})
