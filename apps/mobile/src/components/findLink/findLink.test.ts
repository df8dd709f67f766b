import { addClip } from '@test/clips'
import { press } from '@test/controls'
import { failingWith } from '@test/fakeYouTube'
import { openApp } from '@test/openApp'
import { act, screen } from '@testing-library/react-native'

const YOUTUBE_SEARCH = 'https://www.youtube.com/results?search_query=Entropy%20Open%20Physics'

async function findOne({ title, channel }) {
  return [
    {
      youtubeVideoId: title.padEnd(11, '0'),
      title,
      channel,
      durationMs: 600_000,
      otherChannelNames: []
    }
  ]
}

/** Opens the last of these clips, none of which has a link. */
async function openUnlinked({ titles = ['Entropy'], route, youtube = { search: findOne } } = {}) {
  const app = await openApp({
    youtube,
    seed: async (library) => {
      let id
      for (const title of titles) id = await addClip(library, { title })
      return route ?? `/clip/${id}`
    }
  })
  return {
    ...app,
    links: async () => (await app.library.clips.list({})).map(({ video }) => video.youtubeVideoId)
  }
}

test('one tap on a match links every clip of that video', async () => {
  const { links } = await openUnlinked({ titles: ['Sourdough', 'Entropy', 'Entropy'] })

  await press('Find link')
  await press(/Same title and channel/)

  expect(await links()).toEqual(['Entropy0000', 'Entropy0000', null])
})

test('a match that is less than certain waits for the tap', async () => {
  const { links } = await openUnlinked()

  await press('Find link')
  await screen.findByText('Same title and channel')

  expect(await links()).toEqual([null])
})

test('after a no to the question, the button opens the search in YouTube', async () => {
  const { browser, session } = await openUnlinked()
  await act(() => session.store.getState().account.youtube.setConsent(false))

  await press('Find link')

  expect(browser.openLink).toHaveBeenCalledWith(YOUTUBE_SEARCH)
})

test('Find link searches after a yes to the question', async () => {
  await openUnlinked({ youtube: null })

  await press('Find link')
  await press('Look for it')
  await press('Yes, ask YouTube')

  expect(await screen.findByText('Same title and channel')).toBeVisible()
})

test('a failed search says why', async () => {
  await openUnlinked({ youtube: { search: failingWith('youtube-blocked') } })

  await press('Find link')
  expect(await screen.findByText(/turning Cuepin away/)).toBeVisible()
})

test('a failed search offers the search on YouTube', async () => {
  const { browser } = await openUnlinked({ youtube: { search: failingWith('youtube-blocked') } })
  await press('Find link')
  await screen.findByText(/turning Cuepin away/)

  await press('Search on YouTube')

  expect(browser.openLink).toHaveBeenCalledWith(YOUTUBE_SEARCH)
})

test('a search that was opened offline runs when the network returns', async () => {
  const { network } = await openUnlinked()
  await act(() => network.setOnline(false))
  await press('Find link')
  expect(await screen.findByText('Finding a link needs a connection.')).toBeVisible()

  await act(() => network.setOnline(true))

  expect(await screen.findByText('Same title and channel')).toBeVisible()
})

test('the Library counts videos without a link, not clips', async () => {
  await openUnlinked({ titles: ['Sourdough', 'Entropy', 'Entropy'], route: '/' })

  expect(await screen.findByText('2 videos need a link')).toBeVisible()
})

test('Find links can take back a no to the question', async () => {
  const { session } = await openUnlinked({ route: '/', youtube: null })
  await act(() => session.store.getState().account.youtube.setConsent(false))

  await press('Find links')
  await press('Turn on')
  await press('Yes, ask YouTube')

  expect(await screen.findByText('Same title and channel')).toBeVisible()
})

test('Find links walks through the videos, and leaves a skipped one alone', async () => {
  const { links } = await openUnlinked({ titles: ['Sourdough', 'Entropy'], route: '/' })

  await press('Find links')
  await press('Skip')
  await press(/Same title and channel/)

  expect(await screen.findByText('That was the last one')).toBeVisible()
  expect(await links()).toEqual([null, 'Sourdough00'])
})
