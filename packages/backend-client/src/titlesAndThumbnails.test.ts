import { expect, test } from 'vitest'
import { serverAnswering } from '../test/localServer.ts'
import { createTitleLookUp, downloadPicture } from './titlesAndThumbnails.ts'

test("a look-up gives the video's title and channel", async () => {
  const { serverUrl } = await serverAnswering(200, {
    title: 'Tides',
    author_name: 'Ocean Lectures',
    type: 'video'
  })

  expect(await createTitleLookUp(serverUrl)('Qw8_zX-41aB')).toEqual({
    title: 'Tides',
    channel: 'Ocean Lectures'
  })
})

test.each([401, 403, 404, 200, 'hang up'])(
  'an answer of %s with no title gives nothing',
  async (status) => {
    const { serverUrl } = await serverAnswering(status, 'Unauthorized')

    expect(await createTitleLookUp(serverUrl)('Qw8_zX-41aB')).toBeNull()
  }
)

test('a picture becomes an address that holds its bytes', async () => {
  const { serverUrl } = await serverAnswering(200, 'é!')
  expect(await downloadPicture(serverUrl)).toBe('data:image/jpeg;base64,w6kh')
})

test.each([404, 'hang up'])('an answer of %s gives no picture', async (status) => {
  const { serverUrl } = await serverAnswering(status, '')
  expect(await downloadPicture(serverUrl)).toBeNull()
})
