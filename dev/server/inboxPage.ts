import { escapeUTF8 as escape } from 'entities'
import { Router } from 'express'
import type { Inbox } from './inbox.ts'

/** Shows the mailed codes, to a person at /dev/inbox and to a test at /dev/inbox.json. */
export function createInboxPage({ codes }: Inbox): Router {
  return Router()
    .get('/dev/inbox.json', (_request, response) => response.json(codes))
    .get('/dev/inbox', (_request, response) => {
      const lines = codes.map(({ to, code }) => `<p><b>${code}</b> for ${escape(to)}</p>`)
      response.send(`<!doctype html>
        <html lang="en" style="color-scheme: dark; font: 18px system-ui; padding: 12px">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>Cuepin’s development inbox</title>
        <h1>Sign-in codes</h1>
        ${lines.join('') || '<p>None yet. Ask for one on the sign-in page, then reload.</p>'}`)
    })
}
