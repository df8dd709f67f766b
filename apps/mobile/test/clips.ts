import { noteFromText, UNKNOWN_VIDEO } from '@cuepin/core'

/** Adds a clip at 1:00–1:30, later than any before it. Other fields, such as `title`, are its video's. */
export function addClip(
  library,
  { note = '', boardId = null, startMs = 60_000, endMs = startMs + 30_000, ...video } = {}
) {
  jest.setSystemTime(Date.now() + 1)
  return library.clips.add({
    video: { ...UNKNOWN_VIDEO, title: 'Entropy', channel: 'Open Physics', ...video },
    startMs,
    endMs,
    note: noteFromText(note),
    boardId,
    source: 'bubble'
  })
}

/** Adds a board with a clip for each title, and gives the board's id. */
export async function addBoard(library, name, titles = []) {
  const boardId = await library.boards.add({ name, color: '#38bdf8' })
  for (const title of titles) await addClip(library, { title, boardId })
  return boardId
}
