import { escapeUTF8 as escape } from 'entities'
import { Router } from 'express'
import type { Inbox } from './inbox.ts'

const NO_CODES = '<p>None yet. Ask for one on the sign-in page, then reload.</p>'
const SUPPORT = `<p>This stands in for your support page. Give its address in
  <code>EXPO_PUBLIC_SUPPORT_URL</code> before a release build.</p>`

/** The mailed codes, for a person and as JSON for a test, and a stand-in for the support page. */
export function createDevPages({ codes }: Inbox): Router {
  return Router()
    .get('/dev/inbox.json', (_request, response) => response.json(codes))
    .get('/dev/inbox', (_request, response) => {
      const lines = codes.map(({ to, code }) => `<p><b>${code}</b> for ${escape(to)}</p>`)
      response.send(page('Sign-in codes', lines.join('') || NO_CODES))
    })
    .get('/dev/support', (_request, response) =>
      response.send(page('Support the developer', SUPPORT))
    )
}

function page(title: string, body: string): string {
  return `<!doctype html>
    <html lang="en" style="color-scheme: dark; font: 18px system-ui; padding: 12px">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · Cuepin in development</title>
    <h1>${title}</h1>
    ${body}`
}
