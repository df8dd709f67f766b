import { exportClips, textOfFile } from '../src/index.ts'

async function* oneByOne(clips) {
  yield* clips
}

export const exportedFile = (format, clips, options = {}) =>
  exportClips(oneByOne(clips), format, { title: 'Thesis', ...options })

export const exportedText = (...args) => textOfFile(exportedFile(...args))

export const noteOf = (...content) => JSON.stringify({ type: 'doc', content })
export const paragraph = (...content) => ({ type: 'paragraph', content })

/** A piece of a note's text. A mark that is an address makes it a link. */
export const words = (text, ...marks) => ({
  type: 'text',
  text,
  marks: marks.map((type) =>
    type.includes(':') ? { type: 'link', attrs: { href: type } } : { type }
  )
})

export const tickedTask = (text) => ({
  type: 'taskList',
  content: [{ type: 'taskItem', attrs: { checked: true }, content: [paragraph(words(text))] }]
})
