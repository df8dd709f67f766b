import { ACCOUNT_DELETED, ApiError } from '@cuepin/core'
import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { addClip } from '@test/clips'
import { fill, press } from '@test/controls'
import { ACCOUNT } from '@test/memoryServer'
import { openApp, restartApp } from '@test/openApp'

const SIGN_IN = 'Sign in / Create account'
const heading = (name) => screen.findByRole('heading', { name })

/** Opens the sign-in page, and gives the link that the page would return through. */
async function visitSignInPage({ browser }, label = SIGN_IN) {
  await press(label)
  const [page] = browser.openSignIn.mock.lastCall
  return `/sign-in-return?code=code&state=${new URL(page).searchParams.get('state')}`
}

const follow = (link) => act(() => router.navigate(link))

async function chooseServer(address) {
  await press('Change server')
  await fill('Server address', address)
  await press('Use this server')
}

test('leads a first sign-in to Setup', async () => {
  const app = await openApp({ signedIn: false, flags: { setupDone: false } })

  await follow(await visitSignInPage(app))

  expect(await heading('Set up capture')).toBeVisible()
})

test('leads a later sign-in to the Library, with nothing to go back to', async () => {
  const app = await openApp({ signedIn: false })

  await follow(await visitSignInPage(app))

  expect(await heading('Library')).toBeVisible()
  expect(router.canGoBack()).toBe(false)
})

test('finishes a sign-in whose link has to start the app again', async () => {
  const app = await openApp({ signedIn: false })

  await restartApp(app, await visitSignInPage(app))

  expect(await heading('Library')).toBeVisible()
})

test('exchanges a code once when its link arrives twice', async () => {
  const app = await openApp({ signedIn: false })
  const exchange = jest.spyOn(app.server.auth, 'exchange')
  const link = await visitSignInPage(app)

  await follow(link)
  await follow(link)

  expect(await heading('Library')).toBeVisible()
  expect(exchange).toHaveBeenCalledTimes(1)
})

test('signs in on Retry after the server could not be reached', async () => {
  const app = await openApp({ signedIn: false })
  app.network.setOnline(false)
  await press(SIGN_IN)
  await screen.findByText(/The server cannot be reached/)
  app.network.setOnline(true)

  await follow(await visitSignInPage(app, 'Retry'))

  expect(await heading('Library')).toBeVisible()
})

test('signs in on Retry after a code was refused', async () => {
  const app = await openApp({ signedIn: false })
  const expired = new ApiError(400, 'expired', 'That sign-in has expired.')
  jest.spyOn(app.server.auth, 'exchange').mockRejectedValueOnce(expired)
  await follow(await visitSignInPage(app))
  await screen.findByText(expired.message)

  await follow(await visitSignInPage(app, 'Retry'))

  expect(await heading('Library')).toBeVisible()
})

test('refuses a sign-in link that this phone did not ask for', async () => {
  await openApp({ signedIn: false, route: '/sign-in-return?code=code&state=other' })

  expect(await screen.findByText(/was not started here/)).toBeVisible()
})

test('remembers the chosen server', async () => {
  const app = await openApp({ signedIn: false })
  await chooseServer(' Clips.Example.com/ ')

  await restartApp(app)

  expect(await screen.findByText('Server: clips.example.com')).toBeVisible()
})

test('says why a plain HTTP address is refused', async () => {
  await openApp({ signedIn: false })

  await chooseServer('http://clips.example.com')

  expect(await screen.findByRole('alert')).toHaveTextContent(/must start with https/)
})

test('asks for a server when the build names none', async () => {
  await openApp({ signedIn: false, services: { build: { serverUrl: '' } } })

  await press(SIGN_IN)

  expect(await heading('Choose a server')).toBeVisible()
})

test('links to the guide for running a server', async () => {
  const { browser } = await openApp({ signedIn: false })
  await press('Change server')

  await press('How to run your own')

  expect(browser.openPage).toHaveBeenCalledWith('https://git.example.org/cuepin/docs/server.md')
})

/** Opens a library of one clip, and has the server refuse its next sync with a 401. */
async function endSignIn(code, message) {
  const app = await openApp({ seed: (library) => addClip(library).then(library.sync.run) })
  jest.spyOn(app.server.sync, 'pull').mockRejectedValueOnce(new ApiError(401, code, message))
  await act(() => app.session.resume())
  await screen.findByText(message)
  return app
}

test('offers no Retry for an account that has been deleted', async () => {
  await endSignIn(ACCOUNT_DELETED, 'This account has been deleted.')

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull()
})

test('erases the library of a sign-in that has ended, on request', async () => {
  const { phone } = await endSignIn('signed-out', 'Your sign-in has ended.')

  await press('Erase it')
  await press('Erase from this device')

  expect(phone.databases.size).toBe(0)
})

test('asks before an earlier account’s library joins a new one', async () => {
  const app = await endSignIn('signed-out', 'Your sign-in has ended.')
  const user = { ...ACCOUNT, id: '00000000-0000-4000-8000-000000000002' }
  app.server.auth.exchange = async () => ({ token: 'second', user })

  await follow(await visitSignInPage(app))

  expect(await heading('Keep the earlier library?')).toBeVisible()
})
