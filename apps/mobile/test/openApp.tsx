import { OverlayWindows } from '@cuepin/dev/phone/OverlayWindows'
import { userEvent } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import { ServicesContext } from '@/services/services'
import { startServices } from '@/services/startServices'
import { createMemoryServer } from './memoryServer'
import { createTestPhone } from './testPhone'

const ALL_GRANTED = { overlay: true, notificationAccess: true, postNotifications: true }

/**
 * Opens the real routes and bubble on real SQLite: signed in, set up and online, unless told
 * otherwise. `seed(library, app)` runs before the first screen, and may return the route to open.
 * `backend` replaces calls of the server, and `services` parts of the phone. `youtube` says yes
 * to YouTube access, and replaces calls of the fake YouTube.
 */
export async function openApp({
  route = '/',
  seed = async (_library, _app) => {},
  signedIn = true,
  flags = {},
  permissions = {},
  backend = {},
  services = {},
  youtube = null
} = {}) {
  jest.useFakeTimers()
  const server = createMemoryServer(backend)
  const phone = { ...createTestPhone(server), ...services }
  phone.captureDevice.setPermissions({ ...ALL_GRANTED, ...permissions })

  const app = await start({ phone, server })
  app.flags.setState({ setupDone: true, ...flags })
  if (signedIn) await signIn(app.session)

  const seeded = await seed(app.library, app)
  if (youtube) {
    Object.assign(phone.youtube, youtube)
    await app.session.store.getState().account.youtube.setConsent(true)
  }
  const seedGaveRoute = typeof seeded === 'string' && seeded.startsWith('/')
  return show(app, seedGaveRoute ? seeded : route)
}

/** Ends the app as Android does, with no warning, and opens it again on the same phone. */
export async function restartApp(ended, route = '/') {
  await ended.view.unmount()
  ended.session.store.getState().account?.youtube.stop()
  await ended.library?.close()
  ended.session.store.setState({ phase: 'starting', account: null })
  return show(await start(ended), route)
}

async function start({ phone, server }) {
  const services = startServices(phone)
  const { store } = services.session
  await new Promise((resolve) => {
    store.subscribe(({ phase }) => {
      if (phase !== 'starting') resolve()
    })
  })

  const app = {
    services,
    phone,
    server,
    network: phone.network,
    user: userEvent.setup(),
    get library() {
      return store.getState().account?.library
    }
  }
  return Object.assign(app, services)
}

export async function signIn(session) {
  const page = new URL(await session.beginSignIn('cuepin://sign-in-return'))
  await session.finishSignIn({ code: 'code', state: page.searchParams.get('state') })
}

async function show(app, initialUrl) {
  const wrapper = ({ children }) => (
    <ServicesContext value={app.services}>
      {children}
      <OverlayWindows device={app.phone.captureDevice} />
    </ServicesContext>
  )
  const view = await renderRouter(`${__dirname}/../app`, { initialUrl, wrapper })
  return Object.assign(app, { view })
}
