import { ApiError, countOf, InputError } from '@cuepin/core'
import type { ErrorRequestHandler } from 'express'
import { z } from 'zod'
import type { Log } from '../log.ts'

interface Refusal {
  status: number
  code: string
  message: string
}

/** What Express and its body parsers throw at a request that they cannot read. */
const unreadableSchema = z.object({ status: z.int().min(400).max(499), limit: z.int().optional() })

/** Turns any error into what the caller is told, and logs those that are the server's own fault. */
export function refusalFor(error: unknown, log: Log): Refusal {
  if (error instanceof ApiError) {
    return { status: error.status ?? 502, code: error.code, message: error.message }
  }
  if (error instanceof InputError) return { status: 400, code: error.code, message: error.message }

  const unreadable = unreadableSchema.safeParse(error)
  if (unreadable.success) {
    const { status, limit } = unreadable.data
    if (!limit) return { status, code: 'unreadable', message: 'That request could not be read.' }
    const message = `That request is too large. The limit is ${countOf(limit, 'byte')}.`
    return { status, code: 'too-large', message }
  }

  log.error({ err: error }, 'A request failed')
  return {
    status: 500,
    code: 'server-error',
    message: 'The server had a problem. Try again in a moment.'
  }
}

export function refuseInJson(log: Log): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, code, message } = refusalFor(error, log)
    if (status === 401) response.set('WWW-Authenticate', 'Bearer')
    response.status(status).json({ error: { code, message } })
  }
}
