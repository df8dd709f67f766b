import { noteFromText } from '@cuepin/core'
import { addBoard, addClip } from '@test/clips'
import { fill, findField, press } from '@test/controls'
import { openApp, restartApp } from '@test/openApp'
import { screen } from '@testing-library/react-native'

const VIDEO = { youtubeVideoId: 'entropy0001', title: 'Entropy', channel: 'Open Physics' }
const LINK = 'https://youtu.be/entropy0001'

async function openForm(options) {
  const lookUpTitle = async () => ({ title: VIDEO.title, channel: VIDEO.channel })
  const app = await openApp({ services: { lookUpTitle }, ...options })
  await press('Add a clip')
  return app
}

async function fillAndSave(texts) {
  for (const [label, text] of Object.entries(texts)) await fill(label, text)
  await press('Save')
}

test('saves a link, times and a note under the title that was looked up', async () => {
  const { library } = await openForm()

  await fillAndSave({ 'Video link': LINK, Start: '12:04', End: '13:30', Note: 'Coins' })

  expect(await screen.findByText('12:04–13:30')).toBeVisible()
  expect(await library.clips.list({})).toMatchObject([
    { video: VIDEO, note: noteFromText('Coins'), source: 'manual' }
  ])
})

test('a pasted link with a time fills in the start, and the end after it', async () => {
  const { clipboard } = await openForm()
  await clipboard.copy(`${LINK}?t=154`)

  await press('Paste')

  await screen.findByText('Entropy')
  expect(await findField('Start')).toHaveDisplayValue('2:34')
  expect(await findField('End')).toHaveDisplayValue('3:04')
})

test('a typed end stays when the start changes', async () => {
  await openForm()

  await fill('End', '5:00')
  await fill('Start', '1:00')

  expect(await findField('End')).toHaveDisplayValue('5:00')
})

test('takes a typed title and channel when they cannot be looked up', async () => {
  const { library } = await openForm({ services: { lookUpTitle: async () => null } })

  await fillAndSave({ 'Video link': LINK, Title: 'Lecture 7', Channel: 'My course' })

  await screen.findByText('Clip saved')
  expect(await library.clips.list({})).toMatchObject([
    { video: { title: 'Lecture 7', channel: 'My course' } }
  ])
})

test('Save does not wait for a look-up that hangs', async () => {
  await openForm({ services: { lookUpTitle: () => new Promise(() => {}) } })

  await fillAndSave({ 'Video link': LINK })

  expect(await screen.findByText('Clip saved')).toBeVisible()
})

test.each([
  ['no link', {}, /There is no link here/],
  ['a playlist', { 'Video link': 'youtube.com/playlist?list=PL1' }, /That is a playlist/],
  ['an end before the start', { 'Video link': LINK, Start: '1:00', End: '0:50' }, /must be after/]
])('refuses %s and says why', async (_what, texts, reason) => {
  const { library } = await openForm()

  await fillAndSave(texts)

  expect(await screen.findByText(reason)).toBeVisible()
  expect(await library.clips.ids({})).toEqual([])
})

test('refuses an end past the length of a video that the library knows', async () => {
  await openForm({
    seed: (library) => addClip(library, { ...VIDEO, durationMs: 600_000 })
  })

  await fillAndSave({ 'Video link': LINK, End: '10:01' })

  expect(await screen.findByText('The video ends at 10:00')).toBeVisible()
})

test('a clip that is added from a board goes on that board', async () => {
  const { library } = await openForm({
    seed: async (library) => `/board/${await addBoard(library, 'Thesis')}`
  })

  await fillAndSave({ 'Video link': LINK })

  await screen.findByText('Clip saved')
  expect(await library.clips.list({})).toMatchObject([{ board: { name: 'Thesis' } }])
})

test('keeps what was typed when the person decides against leaving', async () => {
  await openForm()
  await fill('Note', 'Half a thought')

  await press('Back')
  await press('Keep editing')

  expect(await findField('Note')).toHaveDisplayValue('Half a thought')
})

test('leaves without saving when the person discards what was typed', async () => {
  await openForm()
  await fill('Video link', LINK)

  await press('Back')
  await press('Discard')

  expect(await screen.findByText('No clips yet')).toBeVisible()
})

test('brings back what was typed after Android ends the app', async () => {
  const app = await openForm()
  await fill('Note', 'Half a thought')

  await restartApp(app, '/add-clip')

  expect(await findField('Note')).toHaveDisplayValue('Half a thought')
})

test('keeps what was typed for one video out of the form for a shared one', async () => {
  const app = await openForm()
  await fill('Note', 'Half a thought')

  await restartApp(app, `/add-clip?sharedLink=${encodeURIComponent(LINK)}`)

  expect(await findField('Note')).toHaveDisplayValue('')
})

test('starts blank after a clip was saved', async () => {
  const app = await openForm()
  await fillAndSave({ 'Video link': LINK })
  await screen.findByText('Clip saved')

  await restartApp(app, '/add-clip')

  expect(await findField('Video link')).toHaveDisplayValue('')
})
