import { noteFromText, upsertOf } from '@cuepin/core'
import { generateLibrary } from '@cuepin/dev/sample/generate'

/** Signs in a new user, who has one clip with a board, an earlier note and a summary on request. */
export async function filledAccount(server) {
  const account = await server.signIn()
  const { sync, summaries } = account.backend
  const changes = generateLibrary({ clipCount: 1, seed: 1 })
  const [video, clip] = ['videos', 'clips'].map(
    (name) => changes.find(({ table }) => table === name).payload
  )
  video.youtubeVideoId = 'abcdefghijk'
  clip.note = noteFromText('A private first thought')
  await sync.push({ changes })

  const updatedAt = clip.updatedAt + 1
  const note = noteFromText('A private second thought')
  await sync.push({
    changes: [upsertOf('clips', { ...clip, note, updatedAt, noteUpdatedAt: updatedAt })]
  })
  const words = { ...clip, text: 'What was said in private', source: 'pasted', updatedAt }
  await sync.push({ changes: [upsertOf('spokenWords', words)] })
  await summaries.request(clip.id)
  return { ...account, clip }
}
