import { noteFromText, upsertOf } from '@cuepin/core'
import { expect, test } from 'vitest'
import { testLibrary, testServer } from '../../test/testLibrary.ts'

async function isFound(search, clip) {
  const { addClip, clips } = await testLibrary()
  const { id } = await addClip(clip)
  return (await clips.ids({ search })).includes(id)
}

test('words match in any order, across the title, the note and the channel', async () => {
  expect(await isFound('ocean NEAP tid', { note: 'Spring and neap' })).toBe(true)
})

test('a clip that lacks one of the words does not match', async () => {
  expect(await isFound('neap volcano', { note: 'Spring and neap' })).toBe(false)
})

test('a letter after katakana is part of the search', async () => {
  expect(await isFound('ビタミンc', { note: 'ビタミンD' })).toBe(false)
})

test.each([
  ['creme', 'Crème brûlée'],
  ['BRÛL', 'creme brulee'],
  ['dynamic', 'Thermodynamics'],
  ['q', 'A quiz'],
  ['ai', 'On (AI) today'],
  ['c++', 'Learn C++ fast'],
  ["newton's", 'Newton’s laws'],
  ['量子', 'これは量子力学の話'],
  ['猫', '我的猫很好'],
  ['역학', '양자역학 강의'],
  ['جبر', 'مقدمة في الجَبْر'],
  ['طب', 'تاريخ الطب الحديث'],
  ['ים', 'חוף הים'],
  ['“second law”', 'The second law'],
  ['neap, spring?', 'Spring and neap'],
  ['量子、重力', '重力と量子'],
  ['лекц', 'ЛЕКЦИЯ'],
  ['ไทย', 'ภาษาไทยง่าย'],
  ['🌊', 'big🌊wave'],
  ['100%', 'Sure, 100%'],
  ['"go"', 'She said "go"'],
  ['wont', 'It won’t converge'],
  ["won't", 'It wont converge'],
  ['xray', 'An X-ray of it'],
  ['x-ray', 'An xray of it'],
  ['x-', 'An X-ray of it'],
  ['covid 19', 'After COVID-19'],
  ['covid-19', 'after covid 19 came'],
  ['usa', 'Made in the U.S.A.'],
  ['U.S.A.', 'Made in the USA'],
  ['u.s.', 'The U.S. economy'],
  ['phd', 'Her Ph.D. thesis'],
  ['nodejs', 'Intro to Node.js'],
  ['node.js', 'Intro to Node.js'],
  ['js', 'Intro to Node.js'],
  ['1000', 'About 1,000 ships'],
  ['1,000', 'About 1000 ships'],
  ['1,00', 'About 1,000 ships'],
  ['1,000,000', 'Etwa 1.000.000 Schiffe'],
  ['3.141', 'Pi is 3.14159'],
  ['2019,2020', 'In 2020 and 2019'],
  ['colleccio', 'Una col·lecció'],
  ['נאטו', 'פסגת נאט״ו'],
  ['いるｋ', 'イルカの声'],
  ["м'яч", 'червоний мʼяч'],
  ['الشمس', 'وَٱلشَّمْسُ'],
  ['いるか', 'イルカの声'],
  ['イルカ', 'いるかの声'],
  ['फिल्म', 'यह फ़िल्म देखो'],
  ['차', '녹차 만들기']
])('%j finds %j', async (search, note) => {
  expect(await isFound(search, { note })).toBe(true)
})

test.each([
  ['35', 'About 3.5 metres'],
  ['3.5', 'About 35 metres'],
  ['0.001', 'A rate of 0.0001']
])('%j does not find the other number in %j', async (search, note) => {
  expect(await isFound(search, { note })).toBe(false)
})

test.each(['ㄱ', '고', '과', '관', '괁', '관저', '관점'])(
  '%j, on the way to a Korean word, finds that word',
  async (search) => {
    expect(await isFound(search, { note: '새로운 관점' })).toBe(true)
  }
)

test.each([
  'paragraph',
  'type',
  '%',
  '_',
  '*',
  'x OR neap',
  'neap NOT x',
  'text:neap',
  '"',
  "'; --",
  '子量'
])('%j finds nothing by accident', async (search) => {
  expect(await isFound(search, { note: 'neap 量子' })).toBe(false)
})

test.each(['  ', '\0', '\u200b'])('%j is no search at all', async (search) => {
  expect(await isFound(search)).toBe(true)
})

test('an edited note is found by its new words only', async () => {
  const { addClip, clips, notesOf } = await testLibrary()
  const clip = await addClip({ note: 'before' })
  await notesOf({ search: 'before' })
  await clips.edit(clip, { note: noteFromText('after') })

  expect(await notesOf({ search: 'before' })).toEqual([])
  expect(await notesOf({ search: 'after' })).toEqual(['after'])
})

test("a clip is found by its video's new title", async () => {
  const { addClip, clips, videos } = await testLibrary()
  const clip = await addClip()
  await clips.ids({ search: 'tides' })
  await videos.correct(clip.videoId, { title: 'Currents' })

  expect(await clips.ids({ search: 'currents' })).toEqual([clip.id])
})

test('a clip is found by its spoken words', async () => {
  const { addClip, clips } = await testLibrary()
  const { id } = await addClip()
  await clips.pasteSpokenWords(id, 'The moon pulls twice a day.')

  expect(await clips.ids({ search: 'twice moon' })).toEqual([id])
})

test('a clip is found by a summary that sync brought', async () => {
  const api = testServer()
  const { addClip, clips, sync } = await testLibrary({ api })
  const { id, startMs, endMs } = await addClip()
  await sync.run()
  const summary = {
    id,
    status: 'ready',
    text: 'On gravity.',
    model: 'm',
    errorCode: null,
    startMs,
    endMs
  }
  await api.push({ changes: [upsertOf('summaries', { ...summary, createdAt: 1, updatedAt: 1 })] })
  await sync.run()

  expect(await clips.ids({ search: 'gravity' })).toEqual([id])
})
