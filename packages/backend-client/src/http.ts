import { ApiError, refusalSchema } from '@cuepin/core'
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios'
import { z } from 'zod'

const TIMEOUT_MS = 30_000

/** The reply of a call that answers 204. */
export const NO_CONTENT = z.literal('').transform((): void => {})

export interface Connection {
  serverUrl: string
  token?: string
  /** Hears of every 401, before the call that met it rejects. */
  onUnauthorized?: (error: ApiError) => void
}

/** Makes one call and checks the shape of its reply. Every failure is an `ApiError`. */
export type Call = <Reply>(schema: z.ZodType<Reply>, request: AxiosRequestConfig) => Promise<Reply>

export function createCall({ serverUrl, token, onUnauthorized }: Connection): Call {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {}
  })

  return async (schema, request) => {
    const response = await http.request<unknown>(request).catch((cause: unknown) => {
      const error = toApiError(cause)
      if (error.status === 401) onUnauthorized?.(error)
      throw error
    })

    const reply = schema.safeParse(response.data)
    const isUnexpectedlyEmpty = response.data === '' && response.status !== 204
    if (!reply.success || isUnexpectedlyEmpty) throw notCuepin()
    return reply.data
  }
}

function toApiError(cause: unknown): ApiError {
  if (!isAxiosError<unknown>(cause) || !cause.response) {
    return new ApiError(null, 'unreachable', 'The server cannot be reached. Check your connection.')
  }

  const { status, data } = cause.response
  const refusal = refusalSchema.safeParse(data).data?.error
  if (refusal) return new ApiError(status, refusal.code, refusal.message)
  // A proxy's 413 has no Cuepin body. It keeps its status, so that sync tries a smaller request.
  if (status === 413) {
    return new ApiError(
      status,
      'too-large',
      'That is too large for the proxy in front of the server.'
    )
  }
  return status >= 500
    ? new ApiError(status, 'unavailable', 'The server is not available. Try again in a moment.')
    : notCuepin()
}

/** Such as a Wi-Fi sign-in page. It counts as no answer, so it fails no row and signs nobody out. */
function notCuepin(): ApiError {
  const message =
    'The answer did not come from a Cuepin server. Check the address and your network.'
  return new ApiError(null, 'not-cuepin', message)
}
