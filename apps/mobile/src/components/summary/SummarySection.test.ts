import { ApiError, hashOfWords, noteFromText, SUMMARY_LIMIT } from '@cuepin/core'
import { addClip } from '@test/clips'
import { advanceTime, fill, findButton, press } from '@test/controls'
import { failingWith, hanging } from '@test/fakeYouTube'
import { openApp } from '@test/openApp'
import { act, screen, waitFor, within } from '@testing-library/react-native'

const PASSAGE = { youtubeVideoId: 'entropy0001', startMs: 60_000, endMs: 90_000 }
const READY = {
  status: 'ready',
  text: 'Heat moves to the cold side.',
  wordsHash: hashOfWords('Heat flows.')
}
const UNREACHABLE = { status: 'failed', errorCode: 'model-unreachable' }
const MODEL_MS = 1000
const waitForModel = () => advanceTime(MODEL_MS)

/** A server whose requests end with these outcomes in turn. */
function fakeSummaries(outcomes) {
  let summary = { ...PASSAGE, text: null, model: 'small-model', createdAt: 0, updatedAt: 0 }
  function replyWith(fields) {
    summary = { ...summary, errorCode: null, ...fields, updatedAt: summary.updatedAt + 1 }
    return { summary, remainingToday: 19 }
  }
  return {
    features: async () => ({ summaries: true, youtube: false }),
    request: async (id) => replyWith({ id, status: 'requested', createdAt: Date.now() }),
    get: async () => {
      const isFinished = Date.now() - summary.createdAt >= MODEL_MS
      return replyWith(isFinished ? outcomes.shift() : {})
    }
  }
}

async function openClip({ outcomes = [READY], clip = {}, youtube = {}, ...calls } = {}) {
  return openApp({
    backend: { summaries: { ...fakeSummaries(outcomes), ...calls } },
    youtube,
    seed: async (library) => `/clip/${await addClip(library, { ...PASSAGE, ...clip })}`
  })
}

async function openAndSummarize(options) {
  const app = await openClip(options)
  await press('Summarize')
  await waitForModel()
  return app
}

test('Summarize shows the request while the model works', async () => {
  await openClip()
  await press('Summarize')
  expect(await screen.findByText('Requested')).toBeVisible()
})

test('a finished summary is shown as ready', async () => {
  await openAndSummarize()
  expect(await screen.findByText('Ready')).toBeVisible()
  expect(screen.getByText(READY.text)).toBeVisible()
})

test('a summary counts as one of the day’s', async () => {
  await openAndSummarize()
  expect(await screen.findByText('19 of 20 left today')).toBeVisible()
})

describe('a request over the daily limit', () => {
  const request = () => Promise.reject(new ApiError(429, SUMMARY_LIMIT.code, SUMMARY_LIMIT.message))

  test('says when the limit resets', async () => {
    await openAndSummarize({ request })
    expect(await screen.findByText(/^Daily summary limit reached\. It resets at \d/)).toBeVisible()
  })

  test('disables Summarize', async () => {
    await openAndSummarize({ request })
    expect(await findButton('Summarize')).toBeDisabled()
  })
})

describe('a failure', () => {
  test('says why', async () => {
    await openAndSummarize({ outcomes: [UNREACHABLE] })
    expect(await screen.findByText('Failed')).toBeVisible()
    expect(screen.getByText('The server cannot reach its AI model.')).toBeVisible()
  })

  test('leaves the note unchanged', async () => {
    const { library } = await openAndSummarize({ outcomes: [UNREACHABLE], clip: { note: 'Coins' } })
    await screen.findByText('Failed')
    expect(await library.clips.list({})).toMatchObject([{ note: noteFromText('Coins') }])
  })

  test('can be retried', async () => {
    await openAndSummarize({ outcomes: [UNREACHABLE, READY] })

    await press('Retry')
    await waitForModel()

    expect(await screen.findByText(READY.text)).toBeVisible()
  })
})

test('a clip that cannot be pushed is not summarized', async () => {
  const request = jest.fn()
  const { server, library } = await openClip({ request })
  server.sync.push = () => Promise.reject(new ApiError(503, 'unavailable', 'The server is down.'))
  const [clip] = await library.clips.list({})
  await act(() => library.clips.edit(clip, { endMs: 95_000 }))

  await press('Summarize')

  expect(await screen.findByText('The server is down.')).toBeVisible()
  expect(request).not.toHaveBeenCalled()
})

test('a trim makes the summary out of date, and it names the range that it covers', async () => {
  const { library } = await openAndSummarize()

  const [clip] = await library.clips.list({})
  await act(() => library.clips.edit(clip, { endMs: 95_000 }))

  expect(await screen.findByText('Out of date')).toBeVisible()
  expect(screen.getByText(/from the words of 1:00–1:30/)).toBeVisible()
})

test('editing the words makes the summary out of date', async () => {
  const { library } = await openAndSummarize()

  const [id] = await library.clips.ids({})
  await act(() => library.clips.pasteSpokenWords(id, 'Heat flows downhill.'))

  expect(await screen.findByText('Out of date')).toBeVisible()
})

test('Summarize asks the question, and the server has the words before it is asked', async () => {
  let wordsOnServer
  const request = async () => {
    wordsOnServer = await server.rows('spokenWords')
    return hanging()
  }
  const { server } = await openClip({ youtube: null, request })

  await press('Summarize')
  await press('Yes, ask YouTube')

  await waitFor(() => expect(wordsOnServer).toMatchObject([{ text: 'Heat flows.' }]))
})

test('Summarize shows the request while the words are on their way', async () => {
  await openClip({ youtube: { captions: hanging } })
  await press('Summarize')
  expect(await screen.findByText('Requested')).toBeVisible()
})

test('Summarize fails without asking the server while YouTube blocks the words', async () => {
  const request = jest.fn()
  await openClip({ youtube: { captions: failingWith('youtube-blocked') }, request })

  await press('Summarize')

  expect(await screen.findByText('Failed')).toBeVisible()
  expect(request).not.toHaveBeenCalled()
})

test('a clip that is known to have no words offers to paste them', async () => {
  const { user } = await openClip({ youtube: { captions: failingWith('no-captions') } })
  const besideHint = within((await screen.findByText('A summary needs the spoken words')).parent)

  await user.press(besideHint.getByRole('button', { name: 'Paste words' }))
  await fill('What is said in this clip', 'Heat flows.')
  await press('Save words')

  expect(await findButton('Summarize')).toBeEnabled()
})

test('Summarize is disabled without a link', async () => {
  await openClip({ clip: { youtubeVideoId: null } })

  expect(await screen.findByText('Add link first')).toBeVisible()
  expect(await findButton('Summarize')).toBeDisabled()
})

test('a server with no model gets one line, and no button', async () => {
  await openClip({ features: async () => ({ summaries: false, youtube: false }) })

  expect(await screen.findByText('Summaries are not set up on this server.')).toBeVisible()
  expect(screen.queryByRole('button', { name: 'Summarize' })).toBeNull()
})

test('a server that has said it has no model offers no Summarize offline either', async () => {
  const { network } = await openClip({
    features: async () => ({ summaries: false, youtube: false })
  })
  await screen.findByText('Summaries are not set up on this server.')
  await press('Back')
  await advanceTime(1000)

  await act(() => network.setOnline(false))
  await press(/Entropy/)

  expect(await screen.findByText('Summaries are not set up on this server.')).toBeVisible()
})

test('Summarize is disabled offline', async () => {
  const { network } = await openClip()

  await act(() => network.setOnline(false))

  expect(await screen.findByText('Summaries need a connection')).toBeVisible()
  expect(await findButton('Summarize')).toBeDisabled()
})
