import { addBoard } from '@test/clips'
import { findButton, press } from '@test/controls'
import { openApp, restartApp, signIn } from '@test/openApp'
import { act, screen } from '@testing-library/react-native'

const welcome = () => findButton('Sign in / Create account')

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

async function deleteAccount() {
  await press(/Delete account and data/)
  await press('Delete everything')
}

describe('signing out', () => {
  test('removes a synced library from the phone, and leaves it on the server', async () => {
    const { phone, server } = await openSettings({ isOnline: true })

    await press(/Sign out/)

    expect(await welcome()).toBeVisible()
    expect(phone.databases.size).toBe(0)
    expect(await server.rows('clips')).toHaveLength(2)
  })

  test('first sends a deletion that could still be undone', async () => {
    const { library, server } = await openSettings({ isOnline: true })
    await act(async () => library.clips.remove(await library.clips.ids({})))

    await press(/Sign out/)

    await welcome()
    expect(await server.rows('clips')).toEqual([])
  })

  test('asks first when a change is not synced', async () => {
    const { library, phone } = await openSettings({ isOnline: false })
    await act(() => addBoard(library, 'Exam'))

    await press(/Sign out/)

    expect(await screen.findByText(/1 change that the server does not have/)).toBeOnTheScreen()
    expect(phone.databases.size).toBe(1)
  })

  test('goes ahead offline once the person agrees', async () => {
    const { library } = await openSettings({ isOnline: false })
    await act(() => addBoard(library, 'Exam'))

    await press(/Sign out/)
    await press('Sign out anyway')

    expect(await welcome()).toBeVisible()
  })
})

describe('deleting the account', () => {
  test('erases the rows on the server and the phone, and shows Welcome', async () => {
    const app = await openSettings({ isOnline: true })

    await deleteAccount()

    expect(await welcome()).toBeVisible()
    expect(await app.server.rows('clips')).toEqual([])
    expect(await app.server.rows('boards')).toEqual([])
    expect(app.phone.databases.size).toBe(0)
  })

  test('says that it is done', async () => {
    await openSettings({ isOnline: true })

    await deleteAccount()

    expect(await screen.findByText('This account has been deleted.')).toBeVisible()
  })

  test('erases nothing on Cancel', async () => {
    const { server } = await openSettings({ isOnline: true })

    await press(/Delete account and data/)
    await press('Cancel')

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible()
    expect(await server.rows('clips')).toHaveLength(2)
  })

  test('blocks edits while it waits for the network, also after a restart', async () => {
    const app = await openSettings({ isOnline: false })
    await deleteAccount()

    await restartApp(app, '/add-clip')

    expect(await screen.findByRole('heading', { name: 'Deleting your account' })).toBeVisible()
    expect(screen.queryByRole('heading', { name: 'Add clip' })).toBeNull()
  })

  test('can erase this phone alone, and says that the account is still there', async () => {
    const { phone } = await openSettings({ isOnline: false })
    await deleteAccount()

    await press('Erase this device only')
    await press('Erase this device')

    expect(await screen.findByText(/your account was not deleted/)).toBeVisible()
    expect(phone.databases.size).toBe(0)
  })

  test('keeps no link that was shared meanwhile for the next person', async () => {
    const app = await openSettings({ isOnline: false })
    await deleteAccount()
    await act(() => app.shares.send({ text: 'https://youtu.be/Sample00001' }))
    await act(() => app.network.setOnline(true))
    await welcome()

    await act(() => signIn(app.session))

    expect(await screen.findByRole('heading', { name: 'No clips yet' })).toBeVisible()
  })

  test('finishes by itself when the network returns', async () => {
    const app = await openSettings({ isOnline: false })
    await deleteAccount()
    await findButton('Try now')

    await act(() => app.network.setOnline(true))

    expect(await welcome()).toBeVisible()
    expect(await app.server.rows('clips')).toEqual([])
  })
})
