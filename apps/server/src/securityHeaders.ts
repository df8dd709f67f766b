import { hash } from 'node:crypto'
import type { RequestHandler } from 'express'
import helmet from 'helmet'
import { returnAddresses } from './auth/attempts.ts'
import { stylesheet } from './auth/page/stylesheet.ts'
import type { ServerSettings } from './settings.ts'

export function securityHeaders(settings: ServerSettings): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      // The sign-in page needs far less than the defaults allow: no script and nothing fetched.
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        imgSrc: ['data:'],
        styleSrc: [`'sha256-${hash('sha256', stylesheet, 'base64')}'`],
        // Chromium also checks the redirect that follows a form, so the apps must be listed.
        formAction: ["'self'", ...returnAddresses(settings).map(asPolicySource)]
      }
    },
    // This would cut a client off from the popup in which it opened the page.
    crossOriginOpenerPolicy: false
  })
}

export const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store')
  next()
}

function asPolicySource(address: string): string {
  const { protocol, origin } = new URL(address)
  return protocol.startsWith('http') ? origin : protocol
}
