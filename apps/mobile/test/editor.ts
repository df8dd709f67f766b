import { deletionOf, upsertOf } from '@cuepin/core'
import { act, screen } from '@testing-library/react-native'
import { addClip } from './clips'
import { fill, findField, press } from './controls'
import { openApp } from './openApp'

/** Opens the editor from the Library, on a clip at 1:00–1:30 whose video has a link. */
export async function openEditor(fields = {}, services = {}) {
  let id
  const app = await openApp({
    services,
    seed: async (library) => {
      id = await addClip(library, { youtubeVideoId: 'Sample00001', ...fields })
    }
  })
  await press(/Entropy/)
  await findField('Start')

  return Object.assign(app, {
    id,
    saved: () => app.library.clips.get(id),
    save: async () => {
      await press('Save')
      await screen.findByText('Clip saved')
    },
    writeNote: async (text) => {
      await press('Edit note')
      await fill('Note', text)
      await press('Back to the clip')
    }
  })
}

/** Another device changes the clip, or deletes it if `fields` is null, and this one syncs. */
export function changeElsewhere({ id, library, server }, fields) {
  return act(async () => {
    await library.sync.run()
    const [clip] = await server.rows('clips')
    jest.setSystemTime(Date.now() + 1000)
    const updatedAt = Date.now()
    const change = fields
      ? upsertOf('clips', { ...clip, ...fields, updatedAt })
      : deletionOf('clips', id, { updatedAt })
    await server.sync.push({ changes: [change] })
    await library.sync.run()
  })
}
