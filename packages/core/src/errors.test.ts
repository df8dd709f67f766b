import { DatabaseSync } from 'node:sqlite'
import { runInNewContext } from 'node:vm'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { errorDetails } from './errorDetails.ts'
import { ApiError, describeError, InputError, logError } from './errors.ts'

function thrownBy(work) {
  try {
    work()
  } catch (error) {
    return error
  }
  throw new Error('Nothing was thrown')
}

const sqliteError = () => thrownBy(() => new DatabaseSync(':memory:').exec('SELECT diagnosis'))

describe("an error's details", () => {
  test('name the place where it was thrown', () => {
    expect(errorDetails(new TypeError('x'))).toMatch(/^TypeError\n +at .*errors\.test\.ts:\d+/)
  })

  test("keep its code and SQLite's own phrase", () => {
    expect(errorDetails(sqliteError())).toMatch(/^Error: ERR_SQLITE_ERROR: no such column\n/)
  })

  test('keep the native call and the exception that it met', () => {
    const message = `Call to function 'ExpoSharing.shareAsync' has been rejected.
→ Caused by: java.io.FileNotFoundException: /cache/Cuepin diagnosis.md`

    expect(errorDetails(new Error(message)).split('\n')[0]).toBe(
      "Error: Call to function 'ExpoSharing.shareAsync': java.io.FileNotFoundException"
    )
  })

  test.each([
    ['Hermes', '    at save (address at index.android.bundle:1:48213)'],
    ['Firefox', 'save@moz-extension://1f3a/background.js:12:345']
  ])('keep a stack frame as %s writes it', (_, frame) => {
    expect(errorDetails(Object.assign(new Error(), { stack: frame }))).toBe(`Error\n${frame}`)
  })

  test('are given for an error from another realm too', () => {
    expect(errorDetails(runInNewContext('new RangeError()'))).toMatch(/^RangeError\n/)
  })

  test('include its cause', () => {
    expect(errorDetails(new Error('x', { cause: new RangeError('y') }))).toMatch(
      'Caused by RangeError'
    )
  })

  test.each([
    ['SQLite', sqliteError()],
    ['JSON', thrownBy(() => JSON.parse('diagnosis'))],
    ['a line that looks like a stack frame', new Error('A note\n  at my diagnosis 1:02:03')],
    ['a cause', new Error('x', { cause: new Error('diagnosis') })],
    ['a thrown string', 'diagnosis']
  ])("leave out the person's words in a message from %s", (_, error) => {
    expect(errorDetails(error)).not.toMatch('diagnosis')
  })
})

describe('the log', () => {
  beforeEach(() => void vi.spyOn(console, 'error').mockImplementation(() => {}))
  afterEach(() => void vi.restoreAllMocks())

  test('gets an unexpected error once, however often it is described', () => {
    const error = new TypeError('x')
    describeError(error)
    describeError(error)

    expect(console.error).toHaveBeenCalledExactlyOnceWith(`Cuepin: ${errorDetails(error)}`)
  })

  test.each([new InputError('too-long', 'Too long'), new ApiError(null, 'offline', 'No answer')])(
    'does not get an $name, which the person has been told about',
    (error) => {
      logError(error)

      expect(console.error).not.toHaveBeenCalled()
    }
  )
})
