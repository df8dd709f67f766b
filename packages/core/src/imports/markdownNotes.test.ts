import { describe, expect, test } from 'vitest'
import { clipsIn, KNOTS, SAILS } from '../../test/listedClips.ts'
import { readClipList } from './readClipList.ts'

describe('Markdown notes', () => {
  test("take a link's exact fragment over its rounded time", () => {
    expect(clipsIn(`- [01:23](${KNOTS}&t=84#t=01:23.62) A **firm** pull`)).toEqual([
      'knots 1:23.62 A firm pull'
    ])
  })

  test("take a range from a link's fragment", () => {
    expect(clipsIn(`[the splice](${KNOTS}#t=10,25.5)`)).toEqual(['knots 0:10-0:25.5 the splice'])
  })

  test('can have several timed links in a paragraph', () => {
    expect(clipsIn(`[0:10](${KNOTS}&t=10) over [0:05](${SAILS}?t=5) under`)).toEqual([
      'knots 0:10 over',
      'sails 0:05 under'
    ])
  })

  test("put Logseq's times under the nearest video, with their nested lines", () => {
    const page = [
      `- {{video ${KNOTS}}}`,
      '\t- {{youtube-timestamp 75}} the loop',
      '\t  id:: 6571',
      '\t\t- keep it small',
      `- {{video ${SAILS}}}`,
      '\t- reef {{youtube-timestamp 01:02:05}} early',
      '\t  CLOCK: [2024-10-04 Fri 20:28:11]--[2024-10-04 Fri 20:33:11] =>  00:05:00'
    ]
    expect(clipsIn(page.join('\n'))).toEqual([
      'knots 1:15 the loop\nkeep it small',
      'sails 1:02:05 reef early'
    ])
  })

  test('take the words below a fenced time as its note', () => {
    const fenced = (kind, text) => `\`\`\`${kind} \n ${text}\n \`\`\`\n`
    const page = `${fenced('timestamp-url', KNOTS)}\n${fenced('timestamp', '02:15')}One\n\nTwo\n# Other\nThree`
    expect(clipsIn(page)).toEqual(['knots 2:15 One\nTwo'])
  })

  test("take a heading that links to the video as the video's title", () => {
    const page = `<!-- By <a href="https://example.org">a tool</a> -->\n# [Knots](${KNOTS})\n## [0:42](${KNOTS}&t=42)\n\nPull`
    expect(readClipList(page).clips).toMatchObject([
      { startMs: 42_000, note: 'Pull', title: 'Knots' }
    ])
  })

  test('find the video in the front matter, whose dates are no clips', () => {
    const page = `--- \ncreated: 14:20\nmedia: "${KNOTS}"\n---\n[03:08]() - Wet the rope`
    expect(clipsIn(page)).toEqual(['knots 3:08 Wet the rope'])
  })

  test('find the video in an embed', () => {
    expect(clipsIn(`![](${KNOTS})\n\n- 1:00 A`)).toEqual(['knots 1:00 A'])
  })

  test('give no time on another site to the YouTube video above', () => {
    expect(clipsIn(`${KNOTS}\n- 1:00 A\n- [2:00](https://example.org/v#t=120) B`)).toEqual([
      'knots 1:00 A'
    ])
  })
})
