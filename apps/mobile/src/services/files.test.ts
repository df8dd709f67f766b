import { Directory, File, Paths } from 'expo-file-system'
import { androidDatabases } from './databases'
import { androidFiles } from './files'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: async () => {} }))

const NAME = 'Thesis.md'
const write = (parts) => androidFiles.write({ name: NAME, mimeType: 'text/markdown', parts })
const textOf = ({ uri }) => new File(uri).text()

test('a file is its parts in order', async () => {
  expect(await textOf(await write(['One, ', 'two']))).toBe('One, two')
})

test('a second export replaces one of the same name', async () => {
  await write(['A first, longer export'])
  expect(await textOf(await write(['A second']))).toBe('A second')
})

test('an export that stops halfway leaves no file', async () => {
  const { uri } = await write([])
  function* breakOff() {
    yield 'The first half'
    throw new Error('Stopped')
  }

  await expect(write(breakOff())).rejects.toThrow('Stopped')
  expect(new File(uri).exists).toBe(false)
})

test('saving to a folder puts a copy there', async () => {
  const folder = new Directory(Paths.document, 'Downloads')
  folder.create()
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder)

  await androidFiles.saveToFolder(await write(['A note']))

  expect(await new File(folder, NAME).text()).toBe('A note')
})

test('backing out of the folder picker is no error', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' })
  expect(await androidFiles.saveToFolder(await write(['A note']))).toBe(false)
})

test('removing a library removes what was exported from it', async () => {
  const file = new File((await write(['A private note'])).uri)
  await androidDatabases.remove('library.db')
  expect(file.exists).toBe(false)
})
