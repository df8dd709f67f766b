import { addClip } from '@test/clips'
import { press } from '@test/controls'
import { openApp } from '@test/openApp'
import { screen } from '@testing-library/react-native'

function BrokenPlayer() {
  throw new Error('The player is broken')
}

async function crashInTheEditor() {
  const app = await openApp({
    services: { Player: BrokenPlayer },
    seed: (library) => addClip(library, { youtubeVideoId: 'Sample00001' })
  })
  await press(/Entropy/)
  return app
}

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}))

test('a screen that crashes says that the clips are safe', async () => {
  await crashInTheEditor()

  expect(await screen.findByText('Your saved clips are safe on this phone.')).toBeVisible()
})

test('Try again leads to the Library, not back into the screen that crashed', async () => {
  await crashInTheEditor()

  await press('Try again')

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible()
})

test("Copy details gives the version and the error's place, without its message", async () => {
  const { clipboard } = await crashInTheEditor()

  await press('Copy details')

  expect(await clipboard.paste()).toMatch(/^Cuepin 1\.2\.3 for Android\nError\n +at BrokenPlayer/)
})

test('a crash goes to the log', async () => {
  await crashInTheEditor()
  await screen.findByText('Something went wrong')

  expect(console.error).toHaveBeenCalledWith(expect.stringMatching(/^Cuepin: .*at BrokenPlayer/s))
})
