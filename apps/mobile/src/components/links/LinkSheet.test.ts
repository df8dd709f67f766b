import { addClip } from '@test/clips'
import { field, fill, press } from '@test/controls'
import { openApp } from '@test/openApp'
import { act, screen, userEvent, within } from '@testing-library/react-native'

const ENTROPY = 'Sample00001'
const CUTTING = 'Sample00003'
const SOURDOUGH = 'Sample00006'

/** Opens the sheet on the first of two captures of the entropy lecture, which have a wrong link. */
async function openSheet() {
  const app = await openApp({
    seed: async (library) => {
      const id = await addClip(library, { channel: 'Open Physics Course' })
      await addClip(library, { channel: 'Open Physics Course', startMs: 120_000 })
      await library.clips.setLink(id, { youtubeVideoId: SOURDOUGH })
      return `/clip/${id}`
    }
  })
  await press('Clip options')
  await press(/Change link/)

  async function linksOldestFirst() {
    const clips = await app.library.clips.list({})
    return clips.map(({ video }) => video.youtubeVideoId).reverse()
  }
  return { ...app, linksOldestFirst }
}

async function enterLink(youtubeVideoId) {
  await fill('New link', `https://youtu.be/${youtubeVideoId}`)
  await press('Use this link')
}

test('names the clips that a new link would move', async () => {
  await openSheet()

  expect(await screen.findByRole('radio', { name: /2 clips, at 1:00 and 2:00/ })).toBeChecked()
})

test('a new link goes to every clip that was captured from the video', async () => {
  const { linksOldestFirst } = await openSheet()

  await enterLink(ENTROPY)

  await screen.findByText('Link changed for 2 clips, at 1:00 and 2:00')
  expect(await linksOldestFirst()).toEqual([ENTROPY, ENTROPY])
})

test('a new link can go to one clip alone', async () => {
  const { linksOldestFirst } = await openSheet()

  await userEvent.press(await screen.findByRole('radio', { name: /Only this clip/ }))
  await enterLink(ENTROPY)

  await screen.findByText('Link changed for 1 clip, at 1:00')
  expect(await linksOldestFirst()).toEqual([ENTROPY, SOURDOUGH])
})

test('a new link can also go to the clips that were added with the wrong one', async () => {
  const { library, linksOldestFirst } = await openSheet()
  await act(() => addClip(library, { youtubeVideoId: SOURDOUGH, startMs: 180_000 }))

  await userEvent.press(await screen.findByRole('radio', { name: /Every clip with this link/ }))
  await enterLink(ENTROPY)

  await screen.findByText('Link changed for 3 clips, at 1:00, 2:00 and 3:00')
  expect(await linksOldestFirst()).toEqual([ENTROPY, ENTROPY, ENTROPY])
})

test('a link can be removed', async () => {
  const { linksOldestFirst } = await openSheet()

  await press('Remove link')

  await screen.findByText('Link removed from 2 clips, at 1:00 and 2:00')
  expect(await linksOldestFirst()).toEqual([null, null])
})

test('Undo gives the clips their earlier link back', async () => {
  const { linksOldestFirst } = await openSheet()
  await enterLink(ENTROPY)

  await press('Undo')

  await screen.findByText(`https://youtu.be/${SOURDOUGH}?t=60`)
  expect(await linksOldestFirst()).toEqual([SOURDOUGH, SOURDOUGH])
})

describe('a link with another title and channel', () => {
  test('is shown beside what was clipped', async () => {
    await openSheet()

    await enterLink(CUTTING)

    const clipped = within((await screen.findByText('You clipped')).parent)
    const linked = within(screen.getByText('The link leads to').parent)
    expect(clipped.getByText('Entropy')).toBeOnTheScreen()
    expect(linked.getByText(/J-cuts/)).toBeOnTheScreen()
  })

  test('changes nothing if the person cancels, and stays in the field', async () => {
    const { linksOldestFirst } = await openSheet()
    await enterLink(CUTTING)

    await press('Cancel')

    expect(await linksOldestFirst()).toEqual([SOURDOUGH, SOURDOUGH])
    expect(field('New link')).toHaveDisplayValue(`https://youtu.be/${CUTTING}`)
  })

  test('is used if the person insists', async () => {
    await openSheet()
    await enterLink(CUTTING)

    await press('Use it anyway')

    expect(await screen.findByRole('heading', { name: /J-cuts/ })).toBeVisible()
  })
})
