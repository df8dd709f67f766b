import { ApiError, InputError } from '@cuepin/core'
import { expect, test } from 'vitest'
import { answerCall, remoteObject } from './remote'

const asJson = (value) => JSON.parse(JSON.stringify(value))

/** The object as a page sees it, with only JSON in between. */
function acrossMessages(library, local = {}) {
  async function send(call) {
    try {
      return asJson(await answerCall({ library }, asJson(call)))
    } catch (error) {
      throw Object.assign(new Error(error.message), asJson(error))
    }
  }
  return remoteObject(send, ['library'], local)
}

test('a nested method gets its arguments and gives its result', async () => {
  const library = acrossMessages({ clips: { move: (...args) => args } })
  expect(await library.clips.move(['a', 'b'], null)).toEqual([['a', 'b'], null])
})

test('an argument that was left out does not arrive as null', async () => {
  const library = acrossMessages({ page: (query, cursor = 'the top') => cursor })
  expect(await library.page({}, undefined)).toBe('the top')
})

test('a local member is used where it is', () => {
  expect(acrossMessages({}, { status: 'idle' }).status).toBe('idle')
})

test.each([new InputError('range', 'Too short'), new ApiError(429, 'limit', 'No more today')])(
  'an $name keeps its class and its fields',
  async (error) => {
    const library = acrossMessages({ fail: () => Promise.reject(error) })
    await expect(library.fail()).rejects.toStrictEqual(error)
  }
)
