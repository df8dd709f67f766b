import { ApiError } from '@cuepin/core'
import type { Request, RequestHandler, Response } from 'express'
import { ipKeyGenerator, rateLimit, type Store } from 'express-rate-limit'
import { hashOf } from '../secrets.ts'
import type { Database } from '../database/database.ts'
import { addHit, removeHit, resetHits } from '../database/rateLimits.ts'

const WINDOW_MS = { minute: 60_000, hour: 3_600_000 }

export interface RateRule {
  name: string
  limit: number
  per: keyof typeof WINDOW_MS
  /** Requests that have the same subject share one count. */
  subjectOf: (request: Request, response: Response) => string
  status?: number
  message?: string
}

/** Counts each request, and refuses those that are over the rule's limit. */
export function limitRate(db: Database, rule: RateRule): RequestHandler {
  const { status = 429, message = 'Too many requests. Try again in a minute.' } = rule
  const windowMs = WINDOW_MS[rule.per]
  return rateLimit({
    limit: rule.limit,
    windowMs,
    keyGenerator: rule.subjectOf,
    store: createStore(db, rule.name, windowMs),
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ApiError(status, 'too-many-requests', message))
  })
}

function createStore(db: Database, rule: string, windowMs: number): Store {
  return {
    prefix: rule,
    increment: (subject) => addHit(db, { rule, subject }, windowMs),
    decrement: (subject) => removeHit(db, { rule, subject }),
    resetKey: (subject) => resetHits(db, { rule, subject })
  }
}

/** The caller's network address as the trusted proxies report it. One IPv6 network is one client. */
export function clientOf(request: Request): string {
  return hashOf(ipKeyGenerator(request.ip ?? ''))
}
