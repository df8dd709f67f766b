import { emptyBackup, readBackupFile } from '@cuepin/core'
import { expect, test } from 'vitest'
import { createBackup } from '../../test/createBackup.ts'
import { testLibrary, YOUTUBE_ID } from '../../test/testLibrary.ts'
import { backUp } from './backUp.ts'

async function libraryOfOneClip() {
  const library = await testLibrary()
  const clip = await library.addClip({ video: { youtubeVideoId: YOUTUBE_ID } })
  await library.transcripts.paste(YOUTUBE_ID, '1:00 the tide turns\n1:05 the boats lift')
  return { library, clip }
}

test('a backup holds nothing of a deleted clip', async () => {
  const { library, clip } = await libraryOfOneClip()
  await library.clips.remove([clip.id])

  expect(await createBackup(library)).toEqual(emptyBackup())
})

test('a library with no clips still has its boards backed up', async () => {
  const library = await testLibrary()
  await library.addBoard('Thesis')

  expect(await createBackup(library)).toMatchObject({ boards: [{ name: 'Thesis' }] })
})

test('a clip that gets another video during a backup has that video in the file', async () => {
  const { library, clip } = await libraryOfOneClip()
  const other = await library.addClip({ video: { title: 'Added meanwhile' } })
  const listedBefore = (table) =>
    table === 'videos' ? [clip.videoId] : library.backups.listIds(table)
  const { parts } = backUp({ backups: { ...library.backups, listIds: listedBefore } })

  const { videos } = await readBackupFile(new Blob(await Array.fromAsync(parts)))
  expect(videos.map(({ id }) => id)).toContain(other.videoId)
})

test('a backup that is cancelled after its last row gives no file', async () => {
  const { library } = await libraryOfOneClip()
  const { parts } = backUp(library, (done) => {
    if (done === 1) throw new Error('Cancelled')
  })

  await expect(Array.fromAsync(parts)).rejects.toThrow('Cancelled')
})
