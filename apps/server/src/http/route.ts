import { ApiError } from '@cuepin/core'
import type { Request } from 'express'
import type { z } from 'zod'

export const BODY_BYTES = 16 * 1024

/** What a route takes and gives. Both its validation and the OpenAPI document come from this. */
interface Contract<Params = unknown, Query = unknown, Body = unknown, Reply = unknown> {
  method: 'get' | 'post' | 'put' | 'delete'
  /** In Express's form: `/clips/:id/summary`. */
  path: string
  summary: string
  params?: z.ZodObject & z.ZodType<Params>
  query?: z.ZodObject & z.ZodType<Query>
  body?: z.ZodType<Body>
  /** A route without one answers 204. */
  reply?: z.ZodType<Reply>
  /** The reply's status, if not 200. */
  status?: number
  /** What a status means, for the refusals that are particular to this route. */
  refusals?: Record<number, string>
  /** The largest body, if not `BODY_BYTES`. */
  bodyBytes?: number
  /** How often one device may call this route, or one network address if the route is public. */
  perMinute?: number
  /** Keeps a long poll out of its user's queue. It must hold no database connection as it waits. */
  skipsQueue?: boolean
}

/** The signed-in device that made a request. */
export interface Caller {
  userId: string
  tokenHash: string
  /** Aborts if the device hangs up before it has its reply. */
  signal: AbortSignal
}

interface Input<Params, Query, Body> {
  params: Params
  query: Query
  body: Body
}

export type Route = Contract &
  (
    | { access: 'signedIn'; answer: (request: Request, caller: Caller) => Promise<unknown> }
    | { access: 'public'; answer: (request: Request) => Promise<unknown> }
  )

/** A route for a signed-in device. */
export function route<Params, Query, Body, Reply = void>({
  handle,
  ...contract
}: Contract<Params, Query, Body, Reply> & {
  handle: (input: Input<Params, Query, Body> & Caller) => Promise<NoInfer<Reply>>
}): Route {
  return {
    ...contract,
    access: 'signedIn',
    answer: (request, caller) => handle({ ...readInput(contract, request), ...caller })
  }
}

/** A route that needs no token. */
export function publicRoute<Params, Query, Body, Reply = void>({
  handle,
  ...contract
}: Contract<Params, Query, Body, Reply> & {
  handle: (input: Input<Params, Query, Body>, request: Request) => Promise<NoInfer<Reply>>
}): Route {
  return {
    ...contract,
    access: 'public',
    answer: (request) => handle(readInput(contract, request), request)
  }
}

function readInput<Params, Query, Body>(
  contract: Contract<Params, Query, Body>,
  request: Request
): Input<Params, Query, Body> {
  return {
    params: check<Params>(contract.params, request.params, 'path'),
    query: check<Query>(contract.query, request.query, 'query'),
    body: check(contract.body, request.body, 'body')
  }
}

function check<Value>(schema: z.ZodType<Value> | undefined, value: unknown, source: string): Value {
  // With no schema to infer it from, `Value` is `unknown`.
  if (!schema) return undefined as Value
  const { data, error } = schema.safeParse(value)
  if (!error) return data

  const { path = [], message = '' } = error.issues[0] ?? {}
  const where = [source, ...path].join('.')
  throw new ApiError(400, 'invalid', `${message} (at ${where})`)
}
