import { ApiError, InputError } from '@cuepin/core'
import { expect, test } from 'vitest'
import { answerCall, createRemoteCaller } from './remote'

const asJson = (value) => JSON.parse(JSON.stringify(value))

/** The object as a page sees it, with only JSON in between. */
function acrossMessages(clips) {
  async function send(call) {
    try {
      return asJson(await answerCall({ library: { clips } }, asJson(call)))
    } catch (error) {
      throw Object.assign(new Error(error.message), asJson(error))
    }
  }
  return createRemoteCaller(send).methods('library.clips', Object.keys(clips))
}

test('a method gets its arguments and gives its result', async () => {
  const clips = acrossMessages({ move: (...args) => args })
  expect(await clips.move(['a', 'b'], null)).toEqual([['a', 'b'], null])
})

test('an argument that was left out does not arrive as null', async () => {
  const clips = acrossMessages({ page: (query, cursor = 'the top') => cursor })
  expect(await clips.page({}, undefined)).toBe('the top')
})

test.each([new InputError('range', 'Too short'), new ApiError(429, 'limit', 'No more today')])(
  'an $name keeps its class and its fields',
  async (error) => {
    const clips = acrossMessages({ fail: () => Promise.reject(error) })
    await expect(clips.fail()).rejects.toStrictEqual(error)
  }
)
