import { ApiError } from '@cuepin/core'

/** What a call rejects with at this status, or with null when no answer comes. */
export const failure = (status: number | null, message = 'It did not work') =>
  new ApiError(status, 'failure', message)
