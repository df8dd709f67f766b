import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { androidDatabases } from './databases'
import { androidFiles } from './files'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: async () => {} }))

async function share(text) {
  await androidFiles.share({ name: 'Cuepin Thesis.md', mimeType: 'text/markdown', text })
  return new File(shareAsync.mock.lastCall[0])
}

test('a second export replaces one of the same name', async () => {
  await share('A first, longer export')
  expect(await (await share('A second')).text()).toBe('A second')
})

test('removing a library removes what was exported from it', async () => {
  const file = await share('A private note')
  await androidDatabases.remove('library.db')
  expect(file.exists).toBe(false)
})
