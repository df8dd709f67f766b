import { createCaptureStandIn } from '@cuepin/dev/phone/captureDevice'
import { act, render, screen } from '@testing-library/react-native'
import { setNotificationHandler } from 'expo-notifications'
import { AppRegistry, AppState } from 'react-native'
import { ACCOUNT } from '@test/memoryServer'

// Only native code is replaced, by the least that starting the app asks of it.
const mockSecrets = {
  credentials: JSON.stringify({
    token: 'token',
    user: ACCOUNT,
    serverUrl: 'https://cuepin.example.org',
    deletionRequestedAt: null
  })
}
jest.mock('expo-secure-store', () => ({ getItemAsync: async (key) => mockSecrets[key] ?? null }))
jest.mock('expo-sqlite', () => {
  const { exec, query } = jest.requireActual('@cuepin/dev/nodeSqlite').openNodeSqlite()
  return { openDatabaseAsync: async () => ({ execAsync: exec, getAllAsync: query }) }
})
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => {},
  getNetworkStateAsync: async () => ({ isConnected: false })
}))
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async () => JSON.stringify({ state: { setupDone: true }, version: 0 }),
  setItem: async () => {}
}))
jest.mock('react-native-webview', () => ({ WebView: () => null }))
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  dismissNotificationAsync: async () => {},
  scheduleNotificationAsync: async () => {},
  setNotificationChannelAsync: async () => {},
  setNotificationHandler: jest.fn()
}))
// Metro lists the files of app/ when it bundles, and Jest has to be told.
jest.mock('expo-router/_ctx', () => ({
  ctx: jest.requireActual('expo-router/testing-library').getMockContext(`${__dirname}/app`)
}))

const kotlin = createCaptureStandIn(() => {})
const roots = {}

// The entry runs once, as a module does, and every test shares what it started.
beforeEach(() => {
  jest.useFakeTimers()
  globalThis.expo.modules.CuepinCapture = kotlin.android
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, provide) => {
    roots[name] = provide()
  })
  jest.requireActual('./index')
})

async function returnToAppWith(permissions) {
  kotlin.setPermissions(permissions)
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'focus')
  await act(() => listeners.forEach(([, listener]) => listener()))
}

test('draws the bubble with no screen of the app mounted', async () => {
  await render(<roots.bubble window="bubble" />)

  expect(await screen.findByRole('button', { name: 'Capture this moment' })).toBeVisible()
})

test('opens on the Library of whoever was signed in, with no network', async () => {
  await render(<roots.main />)

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible()
})

test('starts the bubble on a return to the foreground with the permissions granted', async () => {
  await render(<roots.main />)
  await screen.findByText(/Capture is off/)

  await returnToAppWith({ overlay: true, notificationAccess: true })

  expect(kotlin.store.getState().isRunning).toBe(true)
})

test('lets "Capture is off" show while the app is on screen', async () => {
  await returnToAppWith({ overlay: true, notificationAccess: true })

  await returnToAppWith({ overlay: false })

  const [handler] = setNotificationHandler.mock.lastCall
  expect(await handler.handleNotification()).toMatchObject({ shouldShowList: true })
})
