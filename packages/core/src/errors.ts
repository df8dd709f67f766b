import { errorDetails } from './errorDetails.ts'
import { storageFaultOf } from './storageFaults.ts'

/** Something that a person gave us cannot be used. The message tells them why. */
export class InputError extends Error {
  override name = 'InputError'
  readonly code: string

  constructor(code: string, message: string) {
    super(message)
    this.code = code
  }
}

/** A server refused a call, or gave no answer, in which case `status` is null. */
export class ApiError extends Error {
  override name = 'ApiError'
  readonly status: number | null
  readonly code: string

  constructor(status: number | null, code: string, message: string) {
    super(message)
    this.status = status
    this.code = code
  }
}

/** Cuepin throws these on purpose, with a message that is written for the person. */
function isExpected(error: unknown): error is InputError | ApiError {
  return error instanceof InputError || error instanceof ApiError
}

/** One error may pass several handlers, and a screen describes it each time that it draws. */
const loggedErrors = new WeakSet<object>()

/** Writes an unexpected error to the platform's log, once. Nothing is sent anywhere. */
export function logError(error: unknown): void {
  if (isExpected(error)) return
  if (typeof error === 'object' && error !== null) {
    if (loggedErrors.has(error)) return
    loggedErrors.add(error)
  }
  console.error(`Cuepin: ${errorDetails(error)}`)
}

/** The words to show a person for any error. An unexpected one is also logged. */
export function describeError(error: unknown): string {
  if (isExpected(error)) return error.message
  logError(error)
  return storageFaultOf(error)?.message ?? 'Something went wrong. Please try again.'
}
