import { ApiError } from '@cuepin/core'
import { act, screen } from '@testing-library/react-native'
import { addBoard, addClip } from '@test/clips'
import { press } from '@test/controls'
import { openApp, signIn } from '@test/openApp'

const EXPIRED = new ApiError(401, 'expired', 'Your sign-in has ended.')

async function expireToken({ library, server }) {
  jest.spyOn(server.sync, 'pull').mockRejectedValueOnce(EXPIRED)
  await act(library.sync.run)
}

test.each([
  '/',
  '/boards',
  '/settings',
  '/setup',
  '/add-clip',
  '/find-links',
  '/reel',
  '/clip/CLIP',
  '/board/BOARD'
])('leaves %s for Welcome when the token expires', async (route) => {
  const app = await openApp({
    seed: async (library) =>
      route
        .replace('CLIP', await addClip(library))
        .replace('BOARD', await addBoard(library, 'Thesis'))
  })

  await expireToken(app)

  expect(await screen.findByText(EXPIRED.message)).toBeVisible()
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible()
})

test('closes an open sheet when the token expires', async () => {
  const app = await openApp({ route: '/settings' })
  await press(/Pre-roll/)

  await expireToken(app)

  expect(await screen.findByText(EXPIRED.message)).toBeVisible()
  expect(screen.queryByLabelText('Seconds')).toBeNull()
})

test('returns to the Library on the next sign-in', async () => {
  const app = await openApp({ route: '/settings', seed: (library) => addClip(library) })
  await expireToken(app)
  await screen.findByText(EXPIRED.message)

  await act(() => signIn(app.session))

  expect(await screen.findByText('Entropy')).toBeVisible()
})

test('shows Welcome for a link to a clip while signed out', async () => {
  await openApp({ signedIn: false, route: '/clip/any' })

  expect(screen.getByRole('button', { name: 'Sign in / Create account' })).toBeVisible()
})

test('leads on from a link to no screen', async () => {
  const { user } = await openApp({ route: '/nowhere' })

  await user.press(screen.getByRole('button', { name: 'Go back' }))

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible()
})
