import { parse } from '@retorquere/bibtex-parser'
import { describe, expect, test } from 'vitest'
import { anotherVideo, awkwardLines, fullClip, lecture } from '../../test/fullClip.ts'
import {
  asHtml,
  asPlainText,
  citeInText,
  citeVideo,
  quoteClip,
  referenceList
} from './citeInStyle.ts'

const link = 'https://www.youtube.com/watch?v=Qw8_zX-41aB'
const references = (style, facts) => [citeVideo({ ...lecture, ...facts }, style)]
const reference = (style, facts) => asPlainText(references(style, facts))

test.each([
  ['APA 7', `Ocean Lectures. (2024, March 5). Tides, part 2 [Video]. YouTube. ${link}`],
  ['MLA 9', `"Tides, part 2." YouTube, uploaded by Ocean Lectures, 5 Mar. 2024, ${link}.`],
  ['Chicago', `Ocean Lectures. "Tides, part 2." YouTube, March 5, 2024. Video, 45:10. ${link}.`]
])('a reference in %s has every part in its place', (style, expected) => {
  expect(reference(style)).toBe(expected)
})

test.each([
  ['APA 7', '(Ocean Lectures, 2024, 12:04)'],
  ['MLA 9', '("Tides, part 2" 00:12:04-00:13:30)'],
  [
    'Chicago',
    `Ocean Lectures, "Tides, part 2," YouTube, March 5, 2024, video, 45:10, at 12:04–13:30, ${link}.`
  ],
  ['BibTeX', '\\cite[12:04--13:30]{youtube:Qw8_zX-41aB}']
])('%s points at the moment in its own way', (style, expected) => {
  expect(citeInText(fullClip(), style)).toBe(expected)
})

test.each([
  ['APA 7', `Ocean Lectures. (n.d.). Tides, part 2 [Video]. YouTube. ${link}`],
  ['MLA 9', `"Tides, part 2." YouTube, uploaded by Ocean Lectures, ${link}.`],
  ['Chicago', `Ocean Lectures. "Tides, part 2." YouTube, n.d. Video, 45:10. ${link}.`]
])('%s uses its own form for an unknown date', (style, expected) => {
  expect(reference(style, { uploadedOn: null })).toBe(expected)
})

test('APA puts the title first when the channel is unknown', () => {
  expect(reference('APA 7', { channel: '' })).toBe(
    `Tides, part 2 [Video]. (2024, March 5). YouTube. ${link}`
  )
})

test.each([
  ['2024-05-01', '1 May 2024'],
  ['2024-07-01', '1 July 2024'],
  ['2024-09-01', '1 Sept. 2024']
])('MLA writes %s as %s', (uploadedOn, written) => {
  expect(reference('MLA 9', { uploadedOn })).toContain(written)
})

test('a title that ends in a question mark gets no full stop', () => {
  expect(reference('MLA 9', { title: 'Why two tides?' })).toMatch(/^"Why two tides\?" YouTube/)
})

test('a title that ends in a quoted question gets no full stop', () => {
  expect(reference('Chicago', { title: 'Ask "Why?"' })).toContain(`"Ask 'Why?'" YouTube`)
})

test('a title that ends in a question mark gets no comma in a footnote', () => {
  const clip = fullClip({ video: anotherVideo({ title: 'Why two tides?' }) })
  expect(citeInText(clip, 'Chicago')).toContain('"Why two tides?" YouTube')
})

test.each([
  ['APA 7', '“It is 50% more.” (Ocean Lectures, 2024, 12:04)'],
  ['MLA 9', '“It is 50% more.” ("Tides, part 2" 00:12:04-00:13:30)'],
  ['Chicago', `“It is 50% more.”\n${citeInText(fullClip(), 'Chicago')}`],
  ['BibTeX', "``It is 50\\% more.'' \\cite[12:04--13:30]{youtube:Qw8_zX-41aB}"]
])("a quote in %s ends in that style's in-text form", (style, expected) => {
  expect(quoteClip(fullClip({ spokenWords: { text: 'It is\n50% more.' } }), style)).toBe(expected)
})

test('a reference list is in alphabetical order', async () => {
  const list = await referenceList([lecture, anotherVideo({ channel: 'Écoles du Nord' })], 'APA 7')
  expect(list.map(([{ text }]) => text.split('.')[0])).toEqual(['Écoles du Nord', 'Ocean Lectures'])
})

test("APA lists one channel's videos by date, with the undated first", async () => {
  const videos = ['2024-04-01', null, '2024-03-05'].map((uploadedOn) =>
    anotherVideo({ uploadedOn })
  )
  const dates = asPlainText(await referenceList(videos, 'APA 7')).match(/\(.+\)/g)
  expect(dates).toEqual(['(n.d.)', '(2024, March 5)', '(2024, April 1)'])
})

test('as HTML each entry of a list is a paragraph of its own', () => {
  expect(asHtml([[{ text: 'One' }], [{ text: 'Two' }]])).toBe('<p>One</p><p>Two</p>')
})

test('as HTML a title is italic, and stays text', () => {
  expect(asHtml(references('APA 7', { title: '<b> & tides' }))).toContain(
    '<i>&lt;b&gt; &amp; tides</i>'
  )
})

test('BibTeX has a vertical bar as it is, which is the one spelling that pandoc keeps', () => {
  expect(reference('BibTeX', { title: 'Tides | Part 2' })).toContain('title = {{Tides | Part 2}}')
})

describe('another BibTeX parser', () => {
  function readBack(facts) {
    const { entries, errors } = parse(reference('BibTeX', facts), {
      sentenceCase: false,
      caseProtection: false
    })
    expect(errors).toEqual([])
    return entries[0].fields
  }

  test.each([...awkwardLines, '=1+1'])('reads back the title %j', (title) => {
    expect(readBack({ title }).title).toBe(title)
  })

  test('takes "Salt and Pepper" as one author', () => {
    expect(readBack({ channel: 'Salt and Pepper' }).author).toEqual([{ name: 'Salt and Pepper' }])
  })

  test('reads back the date and the link', () => {
    expect(readBack()).toMatchObject({ year: '2024', date: '2024-03-05', url: link })
  })
})
