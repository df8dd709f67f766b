import { searchAnswer, videoResult } from '@cuepin/dev/youtube/answers'
import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { answeringWith } from '../test/answeringWith.ts'

const wanted = { title: 'Entropy', channel: 'Example Lectures', durationMs: 2_710_400 }

const searchGiven = (search) => answeringWith({ search }).youtube.search(wanted, 'en')
const matchesAmong = (...results) => searchGiven(searchAnswer(results))

async function sentFor(video, language) {
  const { youtube, requestsTo } = answeringWith({ search: searchAnswer([]) })
  await youtube.search(video, language)
  return requestsTo('search')[0].sent
}

function bylineOfCollaboration(text, channels) {
  const commandMetadata = { webCommandMetadata: { webPageType: 'WEB_PAGE_TYPE_CHANNEL' } }
  const onTap = { innertubeCommand: { commandMetadata, browseEndpoint: { browseId: 'UC1' } } }
  const listItems = channels.map((content) => ({
    listItemViewModel: { title: { content }, rendererContext: { commandContext: { onTap } } }
  }))
  const inlineContent = { dialogViewModel: { customContent: { listViewModel: { listItems } } } }
  const showDialogCommand = { panelLoadingStrategy: { inlineContent } }
  return { runs: [{ text, navigationEndpoint: { showDialogCommand } }] }
}

test('a match has its id, title, channel and length', async () => {
  const [match] = await matchesAmong(videoResult('Lecture0001', 'エントロピー', 'قناة', '1:02:03'))
  expect(match).toEqual({
    youtubeVideoId: 'Lecture0001',
    title: 'エントロピー',
    channel: 'قناة',
    otherChannelNames: [],
    durationMs: 3_723_000
  })
})

test.each(['45.10', '۴۵:۱۰'])('a length may be written as %s', async (length) => {
  const [match] = await matchesAmong(videoResult('Lecture0001', 'Entropy', 'Other', length))
  expect(match.durationMs).toBe(2_710_000)
})

test('a live stream has no length', async () => {
  const [match] = await matchesAmong(videoResult('LiveNow0001', 'Entropy', 'Example Lectures'))
  expect(match.durationMs).toBeNull()
})

test('a collaboration is credited to its uploader', async () => {
  const result = videoResult('Lecture0001', 'Entropy', '', '45:10')
  result.videoRenderer.ownerText = bylineOfCollaboration('Ana and 2 more', ['Ana', 'Ben', 'Cy'])
  expect(await matchesAmong(result)).toMatchObject([
    { channel: 'Ana', otherChannelNames: ['Ben', 'Cy', 'Ana and 2 more'] }
  ])
})

test('the result with the same title, channel and length comes first', async () => {
  const matches = await matchesAmong(
    videoResult('Unrelated01', 'Enthalpy', 'Other', '3:00'),
    videoResult('LastYear001', 'Entropy', 'Example Lectures', '51:00'),
    videoResult('Lecture0001', 'ENTROPY', 'Example Lectures', '45:11')
  )
  expect(matches.map((match) => match.youtubeVideoId)).toEqual([
    'Lecture0001',
    'LastYear001',
    'Unrelated01'
  ])
})

test('only the best five are offered', async () => {
  const results = range(9).map((index) =>
    videoResult(`Lecture000${index}`, 'Entropy', 'Other', '1:00')
  )
  expect(await matchesAmong(...results)).toHaveLength(5)
})

test('a search that finds nothing gives no matches', async () => {
  const nothing = { backgroundPromoRenderer: { title: { runs: [{ text: 'No results found' }] } } }
  expect(await matchesAmong(nothing)).toEqual([])
})

test('a title is searched for as words, never as operators', async () => {
  const { query } = await sentFor({ ...wanted, title: 'J-cuts | the "-1/12" sum -explained' }, 'en')
  expect(query).toBe('J-cuts the 1/12 sum explained Example Lectures')
})

test('titles are asked for in the device’s language', async () => {
  const { context } = await sentFor(wanted, 'pt-BR')
  expect(context.client.hl).toBe('pt-BR')
})

test('a video with no title or channel is refused with the reason', async () => {
  await expect(sentFor({ ...wanted, title: '', channel: '' }, 'en')).rejects.toThrow(
    'no title or channel'
  )
})

test.each([
  ['a 429', 'youtube-blocked', 429],
  ['an empty answer', 'youtube-blocked', ''],
  ['a malformed answer', 'youtube-failed', { contents: 7 }]
])('%s is reported as %s', async (_answer, code, search) => {
  await expect(searchGiven(search)).rejects.toMatchObject({ code })
})
