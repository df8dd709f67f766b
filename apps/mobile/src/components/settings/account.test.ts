import { act, screen } from '@testing-library/react-native'
import { addBoard } from '@test/clips'
import { openApp, restartApp } from '@test/openApp'

const button = (name) => screen.findByRole('button', { name })
const welcome = () => button('Sign in / Create account')

function openSettings({ isOnline }) {
  return openApp({
    route: '/settings',
    seed: async (library, { network }) => {
      await addBoard(library, 'Thesis', ['Entropy', 'Sampling'])
      await library.sync.run()
      network.setOnline(isOnline)
    }
  })
}

async function deleteAccount({ user }) {
  await user.press(await button(/Delete account and data/))
  await user.press(await button('Delete everything'))
}

describe('signing out', () => {
  test('removes a synced library from the phone, and leaves it on the server', async () => {
    const { phone, server, user } = await openSettings({ isOnline: true })

    await user.press(await button(/Sign out/))

    expect(await welcome()).toBeVisible()
    expect(phone.databases.size).toBe(0)
    expect(await server.rows('clips')).toHaveLength(2)
  })

  test('asks first when a change is not synced', async () => {
    const { library, phone, user } = await openSettings({ isOnline: false })
    await act(() => addBoard(library, 'Exam'))

    await user.press(await button(/Sign out/))

    expect(await screen.findByText(/1 change that the server does not have/)).toBeOnTheScreen()
    expect(phone.databases.size).toBe(1)
  })

  test('goes ahead offline once the person agrees', async () => {
    const { library, user } = await openSettings({ isOnline: false })
    await act(() => addBoard(library, 'Exam'))

    await user.press(await button(/Sign out/))
    await user.press(await button('Sign out anyway'))

    expect(await welcome()).toBeVisible()
  })
})

describe('deleting the account', () => {
  test('erases the rows on the server and the phone, and shows Welcome', async () => {
    const app = await openSettings({ isOnline: true })

    await deleteAccount(app)

    expect(await welcome()).toBeVisible()
    expect(await app.server.rows('clips')).toEqual([])
    expect(await app.server.rows('boards')).toEqual([])
    expect(app.phone.databases.size).toBe(0)
  })

  test('erases nothing on Cancel', async () => {
    const { server, user } = await openSettings({ isOnline: true })

    await user.press(await button(/Delete account and data/))
    await user.press(await button('Cancel'))

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible()
    expect(await server.rows('clips')).toHaveLength(2)
  })

  test('blocks edits while it waits for the network, also after a restart', async () => {
    const app = await openSettings({ isOnline: false })
    await deleteAccount(app)

    await restartApp(app, '/add-clip')

    expect(await screen.findByRole('heading', { name: 'Deletion is waiting' })).toBeVisible()
    expect(screen.getAllByRole('button')).toEqual([await button('Try now')])
  })

  test('finishes by itself when the network returns', async () => {
    const app = await openSettings({ isOnline: false })
    await deleteAccount(app)
    await button('Try now')

    await act(() => app.network.setOnline(true))

    expect(await welcome()).toBeVisible()
    expect(await app.server.rows('clips')).toEqual([])
  })
})
