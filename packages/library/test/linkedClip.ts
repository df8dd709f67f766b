import { testLibrary, testServer, YOUTUBE_ID } from './testLibrary.ts'

export const TRANSCRIPT =
  '0:56 good morning\n1:00 the tide turns\n1:05 the boats lift\n9:00 goodbye'
export const CAPTIONS = [{ startMs: 60_000, text: 'the tied terns' }]
export const linked = { video: { youtubeVideoId: YOUTUBE_ID } }

/** A device with a linked clip at 1:00–1:05. */
export async function withClip(api = testServer()) {
  const library = await testLibrary({ api })
  const clip = await library.addClip(linked)
  const words = async (id = clip.id) => (await library.clips.get(id)).spokenWords
  return { ...library, clip, words }
}
