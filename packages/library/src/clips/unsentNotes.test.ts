import { noteFromText, noteText } from '@cuepin/core'
import { beforeEach, expect, test } from 'vitest'
import { testLibrary } from '../../test/testLibrary.ts'

let library, clip
beforeEach(async () => {
  library = await testLibrary()
  clip = await library.addClip({ note: 'first' })
})

const save = (text) => library.clips.edit(clip, { note: noteFromText(text) })
const kept = async () => (await library.unsentNotes.list(clip.id)).map(({ note }) => noteText(note))

test('a note that is replaced before it was sent is kept', async () => {
  await save('second')

  expect(await kept()).toEqual(['first'])
})

test('a note that the server has is not kept here too', async () => {
  await library.sync.run()
  await save('second')

  expect(await kept()).toEqual([])
})

test('the oldest goes once there are more than 50', async () => {
  for (let count = 0; count <= 50; count++) await save(`note ${count}`)

  expect(await kept()).not.toContain('first')
  expect(await kept()).toHaveLength(50)
})

test('they are erased with their clip', async () => {
  await save('second')
  await library.clips.remove([clip.id])
  await library.sync.flush()

  expect(await kept()).toEqual([])
})
