import { ApiError } from '@cuepin/core'
import type { Request, RequestHandler, Response } from 'express'
import { ipKeyGenerator, rateLimit } from 'express-rate-limit'
import { hashOf } from '../auth/secrets.ts'
import type { Database } from '../database/database.ts'
import { createRateLimitStore } from './rateLimitStore.ts'

const WINDOW_MS = { minute: 60_000, hour: 3_600_000 }

interface RateRule {
  name: string
  limit: number
  per: keyof typeof WINDOW_MS
  subjectOf: (request: Request, response: Response) => string
  status?: number
  message?: string
  /** A request that ends in this status failed for the server's own reasons, and is given back. */
  uncountedStatus?: number
}

export function limitRate(
  db: Database,
  {
    name,
    limit,
    per,
    subjectOf,
    status = 429,
    message = 'Too many requests. Try again in a minute.',
    uncountedStatus
  }: RateRule
): RequestHandler {
  const windowMs = WINDOW_MS[per]
  return rateLimit({
    limit,
    windowMs,
    keyGenerator: subjectOf,
    store: createRateLimitStore(db, name, windowMs),
    // Not `skipFailedRequests`, which also gives back a request whose caller hangs up.
    skipSuccessfulRequests: uncountedStatus !== undefined,
    requestWasSuccessful: (_request, response) => response.statusCode === uncountedStatus,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ApiError(status, 'too-many-requests', message))
  })
}

/** The caller's network address as the trusted proxies report it. One IPv6 network is one client. */
export function clientOf(request: Request): string {
  return hashOf(ipKeyGenerator(request.ip ?? ''))
}
