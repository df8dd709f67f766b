import { expect, test } from 'vitest'
import { suggestTags, tagsOf, unfinishedTag } from './tags.ts'

test.each([
  ['Revise for the #exam.', ['exam']],
  ['(#to-do), #week_2 and #DNA-', ['to-do', 'week_2', 'DNA']],
  ['#exam#physics', ['exam', 'physics']],
  ['#Exam and #exam', ['Exam']],
  ['ここは重要＃試験、あとで', ['試験']],
  ['مهم #امتحان، راجع', ['امتحان']],
  ['#İzmir #izmir', ['İzmir']],
  ["#пам’ять #пам'ять #памʼять", ['пам’ять']],
  ['Pour #l’été', ['l’été']],
  ["The #exam's date, or '#quiz'", ['exam', 'quiz']],
  ['#נאט״ו', ['נאט״ו']],
  ['#\u200fامتحان', ['امتحان']],
  ['#परीक्षा के लिए', ['परीक्षा']],
  ['#می\u200cخواهم', ['می\u200cخواهم']]
])('%j has the tags %j', (text, tags) => {
  expect(tagsOf(text)).toEqual(tags)
})

test.each([
  'Rule #1',
  'C# and F#m',
  'Ré#m, до#минор',
  '# Heading',
  'https://ja.wikipedia.org/wiki/潮汐#原因'
])('%j has no tag', (text) => {
  expect(tagsOf(text)).toEqual([])
})

test.each([
  ['For the #', '#'],
  ['For the #ex', '#ex'],
  ['#exam#ph', '#ph'],
  ['For the #exam ', null],
  ['In C#', null],
  ['See https://example.com/#to', null]
])('after %j the unfinished tag is %j', (text, tag) => {
  expect(unfinishedTag(text)).toBe(tag)
})

test('known tags are suggested by their start, whatever its case and accents', () => {
  expect(suggestTags(['Résumé', 'exam', 'reread'], '#RE')).toEqual(['Résumé', 'reread'])
})
