import { tapBubble, watchLecture } from '@test/bubble'
import { addClip, addClipsInOrder } from '@test/clips'
import { fill, press } from '@test/controls'
import { openApp, restartApp, signIn } from '@test/openApp'
import { act, screen } from '@testing-library/react-native'
import { addDays } from 'date-fns/addDays'

const LINK = 'https://youtu.be/entropy0001?si=tracking'
const QUESTION = 'Which clip is this link for?'
const FOUND = { lookUpTitle: async () => ({ title: 'Entropy', channel: 'Open Physics' }) }

async function share(sent, { clips = [], ...options } = {}) {
  const app = await openApp({ seed: (library) => addClipsInOrder(library, clips), ...options })
  await act(() => app.phone.shares.send(sent))
  return app
}

async function linksNewestFirst(library) {
  return (await library.clips.list({})).map(({ video }) => video.youtubeVideoId)
}

test('a captured clip shows its shared link', async () => {
  await share({ text: LINK, title: 'Entropy' }, { clips: [{ startMs: 727_000 }] })

  expect(await screen.findByText(/entropy0001/)).toBeVisible()
})

test('a captured clip plays from its start once its link is shared', async () => {
  await share({ text: LINK, title: 'Entropy' }, { clips: [{ startMs: 727_000 }] })

  await press('Play clip')

  expect(await screen.findByText(/Playing.*12:07/)).toBeVisible()
})

test('returns to an editor that was left open, and opens no second one', async () => {
  const { phone } = await openApp({ seed: (library) => addClip(library) })
  await press(/Entropy/)
  await act(() => phone.shares.send({ text: LINK, title: 'Entropy' }))
  await screen.findByText(/entropy0001/)

  await press('Back')

  expect(await screen.findByLabelText('Search clips')).toBeVisible()
})

test.each([
  ['with its title in a sentence', { title: 'Watch "Entropy" on YouTube' }, {}],
  ['with no title, which is looked up', {}, FOUND]
])('a link %s goes to the clip with that title', async (_how, sent, services) => {
  const clips = [{ title: 'Entropy' }, { title: 'Baking' }]
  const { library } = await share({ text: LINK, ...sent }, { clips, services })

  await screen.findByText('Link added to 1 clip, at 1:00')
  expect(await linksNewestFirst(library)).toEqual([null, 'entropy0001'])
})

test('a link whose title cannot be found goes to the clip that the person picks', async () => {
  const clips = [{ title: 'Entropy' }, { title: 'Baking' }]
  const { library } = await share({ text: LINK }, { clips })
  await screen.findByText(QUESTION)

  await press(/Entropy/)

  await screen.findByText('Link added to 1 clip, at 1:00')
  expect(await linksNewestFirst(library)).toEqual([null, 'entropy0001'])
})

test('asks before linking a clip with the same title from another channel', async () => {
  const clips = [{ channel: 'Chemistry Club' }]
  const { library } = await share({ text: LINK }, { clips, services: FOUND })

  expect(await screen.findByText(QUESTION)).toBeVisible()
  expect(await linksNewestFirst(library)).toEqual([null])
})

test('"New clip" answers the question without linking any clip', async () => {
  const { library } = await share({ text: LINK }, { clips: [{ title: 'Baking' }] })

  await press('New clip')
  await press('Save')

  await screen.findByText('Clip saved')
  expect(await linksNewestFirst(library)).toEqual(['entropy0001', null])
})

test('a share of an unrelated video offers "New clip" before any clip', async () => {
  const clips = [{ title: 'Baking', channel: 'Crumb' }]
  await share({ text: LINK }, { clips, services: FOUND })

  const [first] = await screen.findAllByRole('button', { name: /New clip|Baking/ })

  expect(first).toHaveAccessibleName('New clip')
})

test('asks before giving the link of an unrelated video to a clip', async () => {
  const clips = [{ title: 'Baking', channel: 'Crumb' }]
  const { library } = await share({ text: LINK }, { clips, services: FOUND })
  await screen.findByText('Or is it for one of these?')

  await press(/Baking/)

  expect(await screen.findByText('Is this the same video?')).toBeOnTheScreen()
  expect(await linksNewestFirst(library)).toEqual([null])
})

describe('a share while the card is open', () => {
  const sent = { text: LINK, title: 'Entropy, part 2' }

  test("saves the card's clip and links it", async () => {
    const { phone, library } = await watchLecture()
    await tapBubble()

    await act(() => phone.shares.send(sent))

    await screen.findByText('Link added to 1 clip, at 12:07')
    expect(await linksNewestFirst(library)).toEqual(['entropy0001'])
  })

  test("opens the card's clip if its video has the link already", async () => {
    const lecture = { title: sent.title, channel: 'Example Lectures', durationMs: 2_710_000 }
    const seed = (library) => addClip(library, { ...lecture, youtubeVideoId: 'entropy0001' })
    const { phone } = await watchLecture({ seed })
    await tapBubble()

    await act(() => phone.shares.send(sent))

    expect(await screen.findByDisplayValue('12:07')).toBeVisible()
  })
})

test('a share of a video that Cuepin has just linked offers its newest clip first', async () => {
  const video = { title: 'Entropy', channel: 'Open Physics', durationMs: 600_000 }
  const seed = async (library) => {
    await addClipsInOrder(library, [video, { ...video, startMs: 120_000 }])
    await library.videos.saveFacts({ ...video, youtubeVideoId: 'entropy0001' })
  }
  await share({ text: LINK }, { seed })

  const [first] = await screen.findAllByRole('button', { name: /New clip|Open your clip/ })

  expect(first).toHaveAccessibleName(/Open your clip, 2:00–2:30/)
})

test('the title of a link that was shared offline arrives with the network', async () => {
  const seed = (_library, { network }) => network.setOnline(false)
  const { network } = await share({ text: 'https://youtu.be/Sample00003' }, { seed })
  await press('Save')
  await screen.findByText('Untitled video')

  await act(() => network.setOnline(true))

  expect(await screen.findByText(/J-cuts/)).toBeVisible()
})

test('does not ask about a clip from last week', async () => {
  const seed = async (library) => {
    await addClip(library, { title: 'Baking' })
    jest.setSystemTime(addDays(Date.now(), 7))
  }
  await share({ text: LINK }, { seed })

  expect(await screen.findByText('Add clip')).toBeVisible()
})

test('a link that belongs to no clip starts a new one at 0:00', async () => {
  const { library } = await share({ text: `${LINK}&t=154`, title: '100% entropy & more' })

  await press('Save')

  await screen.findByText('Clip saved')
  expect(await library.clips.list({})).toMatchObject([
    { startMs: 0, endMs: 30_000, source: 'share', video: { title: '100% entropy & more' } }
  ])
})

test("a shared video's title does not stay on another link that is typed over it", async () => {
  await share({ text: LINK, title: 'Entropy' })

  await fill('Video link', 'https://youtu.be/another0001')

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('')
})

test('offers the time in a shared link as the start', async () => {
  await share({ text: `${LINK}&t=154` })

  await press('Start at 2:34')

  expect(screen.getByLabelText('Start')).toHaveDisplayValue('2:34')
  expect(screen.getByLabelText('End')).toHaveDisplayValue('3:04')
})

test('names the cause when a share holds no video', async () => {
  await share({ text: 'https://youtube.com/playlist?list=PL1' })

  expect(await screen.findByText('That is a playlist. Open one video and share it')).toBeVisible()
})

test('takes the next share while a refusal is still on screen', async () => {
  const { phone } = await share({ text: 'Hello' })
  await screen.findByText('Nothing was added')

  await act(() => phone.shares.send({ text: LINK }))

  expect(await screen.findByText('Add clip')).toBeVisible()
})

test('takes the share that started the app', async () => {
  await openApp({ seed: (_library, { phone }) => phone.shares.send({ text: LINK }) })

  expect(await screen.findByLabelText('Video link')).toHaveDisplayValue(/entropy0001$/)
})

test('a share waits through sign-in, even if the app is ended meanwhile', async () => {
  const app = await restartApp(await share({ text: LINK }, { signedIn: false }))

  await act(() => signIn(app.session))

  expect(await screen.findByLabelText('Video link')).toHaveDisplayValue(/entropy0001$/)
})

test('a share that Android delivers again does not link a second video of that title', async () => {
  const sent = { text: LINK, title: 'Entropy' }
  const ended = await share(sent, { clips: [{ durationMs: 600_000 }, { durationMs: 900_000 }] })
  await screen.findByText(/entropy0001/)
  const { phone, library } = await restartApp(ended)

  await act(() => phone.shares.send(sent))

  await screen.findByText(QUESTION)
  expect(await linksNewestFirst(library)).toEqual(['entropy0001', null])
})
