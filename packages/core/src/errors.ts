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

/** The words to show a person for any error. */
export function describeError(error: unknown): string {
  if (error instanceof InputError || error instanceof ApiError) return error.message
  return 'Something went wrong. Please try again.'
}
