import { expect, test } from 'vitest'
import { serverAnswering } from '../test/localServer.ts'
import { downloadPicture } from './pictures.ts'

test('a picture becomes an address that holds its bytes', async () => {
  const { serverUrl } = await serverAnswering(200, 'é!')
  expect(await downloadPicture(serverUrl)).toBe('data:image/jpeg;base64,w6kh')
})

test.each([404, 'hang up'])('an answer of %s gives no picture', async (status) => {
  const { serverUrl } = await serverAnswering(status, '')
  expect(await downloadPicture(serverUrl)).toBeNull()
})
