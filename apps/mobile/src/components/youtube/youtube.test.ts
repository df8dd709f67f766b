import { tapBubble, watchLecture } from '@test/bubble'
import { addClip } from '@test/clips'
import { advanceTime, press } from '@test/controls'
import { ENTROPY, hanging } from '@test/fakeYouTube'
import { openApp, restartApp, signIn } from '@test/openApp'
import { act, screen, waitFor } from '@testing-library/react-native'

const findSwitch = (state = {}) =>
  screen.findByRole('switch', { name: /Get links and words/, ...state })

test('a capture gets its link with no screen open', async () => {
  const { library } = await watchLecture({ youtube: {}, flags: { saveOnTap: true } })

  await tapBubble()
  await advanceTime(1000)

  expect(await library.clips.list({})).toMatchObject([{ video: { youtubeVideoId: 'entropy0001' } }])
})

test('a capture is saved at once while YouTube hangs', async () => {
  await watchLecture({ youtube: { search: hanging }, flags: { saveOnTap: true } })
  await tapBubble()
  expect(await screen.findByText(/^Saved/)).toBeVisible()
})

test('the app stays awake over YouTube while a capture’s search is out', async () => {
  const { phone } = await watchLecture({ youtube: { search: hanging }, flags: { saveOnTap: true } })
  await tapBubble()

  await advanceTime(20_000)

  expect(phone.captureDevice.store.getState().isBusy).toBe(true)
})

test('the question is never asked over YouTube', async () => {
  const { phone } = await watchLecture({ flags: { saveOnTap: true } })

  await tapBubble()
  await advanceTime(10_000)

  expect(screen.queryByText(/from YouTube\?/)).toBeNull()
  expect(phone.youtube.search).not.toHaveBeenCalled()
})

test('the switch in Settings asks the question first', async () => {
  const { user } = await openApp({ route: '/settings' })

  await user.press(await findSwitch())
  await press('Yes, ask YouTube')

  expect(await findSwitch({ checked: true })).toBeVisible()
})

test('once it is switched off, YouTube is asked nothing', async () => {
  const { user, library, phone } = await openApp({ route: '/settings', youtube: {} })
  await user.press(await findSwitch())

  await act(() => addClip(library, ENTROPY))
  await advanceTime(10_000)

  expect(phone.youtube.captions).not.toHaveBeenCalled()
})

test('the answer outlives a restart', async () => {
  await restartApp(await openApp({ youtube: {} }), '/settings')
  expect(await findSwitch()).toBeChecked()
})

test('the Library offers the question again after Sign out has erased the answer', async () => {
  const app = await openApp({ youtube: {} })
  await act(app.session.signOut)
  await act(() => signIn(app.session))

  await press('Set up links and words')
  await press('Yes, ask YouTube')

  expect(await app.library.youtubeLookups.state()).toMatchObject({ consent: 'given' })
})

test('the Library stops offering the question after a no', async () => {
  await openApp()

  await press('Set up links and words')
  await press('No thanks')

  await waitFor(() =>
    expect(screen.queryByText('Get links and words', { hidden: true })).toBeNull()
  )
})
