import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodContentObject
} from '@asteasolutions/zod-to-openapi'
import { ACCOUNT_DELETED, refusalSchema } from '@cuepin/core'
import { mapValues } from 'es-toolkit'
import type { z } from 'zod'
import manifest from '../../../../package.json' with { type: 'json' }
import type { Route } from './route.ts'

const refusal = refusalSchema.meta({ id: 'Refusal' })

const SIGNED_IN_REFUSALS = {
  401: `Not signed in. Only the code \`${ACCOUNT_DELETED}\` means that the account is deleted.`,
  503: 'This device calls too often. Try again later.'
}

export function describeApi(routes: Route[]): object {
  const registry = new OpenAPIRegistry()
  registry.registerComponent('securitySchemes', 'token', { type: 'http', scheme: 'bearer' })
  for (const route of routes) registry.registerPath(describeRoute(route))

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Cuepin', version: manifest.version }
  })
}

function describeRoute(route: Route): RouteConfig {
  const { method, summary, params, query, body, reply, status = 200 } = route
  const needsToken = route.access === 'signedIn'
  const success: Record<number, ResponseConfig> = reply
    ? { [status]: { description: 'The reply', content: asJson(reply) } }
    : { 204: { description: 'Done' } }
  const refusals: Record<string, string> = {
    ...(needsToken && SIGNED_IN_REFUSALS),
    ...route.refusals,
    default: 'A refusal, with a message for the person'
  }

  return {
    method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary,
    security: needsToken ? [{ token: [] }] : [],
    request: { params, query, body: body && { required: true, content: asJson(body) } },
    responses: {
      ...success,
      ...mapValues(refusals, (description) => ({ description, content: asJson(refusal) }))
    }
  }
}

function asJson(schema: z.ZodType): ZodContentObject {
  return { 'application/json': { schema } }
}
