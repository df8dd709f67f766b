import { noteFromEditor } from '@cuepin/core'

const node = (type, ...content) => ({ type, content })
const text = (words, ...marks) => ({
  type: 'text',
  text: words,
  marks: marks.map((type) => ({ type }))
})
const line = (words) => node('paragraph', text(words))
const link = {
  ...text('the paper'),
  marks: [{ type: 'link', attrs: { href: 'https://example.org/' } }]
}

export const NOTE_WITH_EVERYTHING = noteFromEditor(
  node(
    'doc',
    { ...node('heading', text('The second law')), attrs: { level: 3 } },
    node(
      'paragraph',
      text('Odds, ', 'bold', 'italic'),
      text('not', 'underline'),
      text(' forces ', 'strike'),
      text('S = k log W', 'code'),
      node('hardBreak'),
      link
    ),
    node('blockquote', line('المتجه الذاتي يحافظ على اتجاهه')),
    node(
      'bulletList',
      node('listItem', line('重ね合わせ'), node('bulletList', node('listItem', line('Nested'))))
    ),
    { ...node('orderedList', node('listItem', line('Third'))), attrs: { start: 3 } },
    node(
      'taskList',
      { ...node('taskItem', line('Watch again')), attrs: { checked: true } },
      { ...node('taskItem', line('Cite it')), attrs: { checked: false } }
    ),
    node('paragraph')
  )
)
