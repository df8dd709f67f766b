import { randomUUID } from 'node:crypto'

export const lecture = {
  id: '7d0c3f52-5b0e-4c57-9d55-0d6a1f3b8e11',
  youtubeVideoId: 'Qw8_zX-41aB',
  title: 'Tides, part 2',
  channel: 'Ocean Lectures',
  durationMs: 2_710_000,
  uploadedOn: '2024-03-05',
  createdAt: 1,
  updatedAt: 1
}

export const anotherVideo = (fields) => ({
  ...lecture,
  id: randomUUID(),
  youtubeVideoId: 'Other000001',
  ...fields
})

export function fullClip(fields = {}) {
  const video = fields.video ?? lecture
  return {
    id: randomUUID(),
    videoId: video.id,
    boardId: null,
    sortOrder: 1,
    sortRank: 'a0',
    startMs: 724_000,
    endMs: 810_000,
    note: '',
    source: 'bubble',
    createdAt: 1,
    updatedAt: 1,
    video,
    board: null,
    summary: null,
    spokenWords: null,
    ...fields
  }
}

/** Single lines that mean something to Markdown, CSV, BibTeX or HTML. */
export const awkwardLines = [
  'one, two; three',
  'she said "go"',
  '[1](2) and [[3]]',
  'open { only',
  '} closed first {',
  '100% of $5 & #1_a',
  '*stars* _lines_ `ticks` ~~waves~~',
  '<script>alert(1)</script> &amp;',
  'C:\\new\\table ^ ~ |',
  '# 1. - > starts',
  'tide 🌊👩‍🔬',
  'المد والجزر، الجزء ٢'
]
