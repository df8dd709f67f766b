import { noteFromText, UNKNOWN_VIDEO } from '@cuepin/core'

/** Adds a clip at 1:00–1:30. Other fields, such as `title`, are its video's. */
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

/** Adds clips, oldest first, and gives their ids. */
export async function addClipsInOrder(library, clips) {
  const ids = []
  for (const clip of clips) {
    // A sync in flight would take the step of the clock for a wrong clock, and undo it.
    await library.sync.run()
    ids.push(await addClip(library, clip))
  }
  return ids
}

/** Adds a board with a clip for each title, and gives the board's id. */
export async function addBoard(library, name, titles = []) {
  const boardId = await library.boards.add({ name, color: '#38bdf8' })
  for (const title of titles) await addClip(library, { title, boardId })
  return boardId
}

/** Gives a video five minutes of captions: "Line 0" at 0:00, "Line 1" at 0:05, and so on. */
export function addTranscript(library, youtubeVideoId) {
  const lines = Array.from({ length: 60 }, (_, index) => ({
    startMs: index * 5000,
    text: `Line ${index}`
  }))
  return library.transcripts.saveCaptions(youtubeVideoId, lines)
}
