import { colors, logoSvg } from '@cuepin/theme'
import { escapeUTF8 as escape } from 'entities'
import type { Attempt } from '../attempts.ts'
import { MAILED_CODE } from '../mailedCode.ts'
import type { Form } from './form.ts'
import { stylesheet } from './stylesheet.ts'

interface PageState extends Attempt {
  /** What a refused form held, so that nothing has to be typed again. */
  typed?: Form
  problem?: string
  isResent?: boolean
}

export type View = (state: PageState) => string

// Every link is relative, so the page also works under a proxy's path prefix.

export const emailView: View = ({ id, email, typed, problem }) =>
  layout(
    'Sign in to Cuepin',
    `<p>We email you a code, so there is no password. If you are new and this server lets you
      join, this makes your account.</p>
    <form method="post" action="email?attempt=${id}" novalidate>
      <label for="email">Email address</label>
      <input id="email" name="email" type="email" value="${escape(typed?.email ?? email ?? '')}"
        autocomplete="email" autocapitalize="none" spellcheck="false" enterkeyhint="send"
        required autofocus ${problem ? INVALID : ''}>
      ${problemLine(problem)}
      <button class="main">Send code</button>
    </form>`
  )

export const codeView: View = (state) => {
  const { id, email, typed, problem, isResent } = state
  if (!email) return emailView(state)
  return layout(
    'Check your email',
    `<p>We sent ${isResent ? 'a new' : 'a'} code to <strong>${escape(email)}</strong>.
      It works for ${MAILED_CODE.minutes} minutes.</p>
    <form method="post" action="code?attempt=${id}" novalidate>
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" value="${escape(typed?.code ?? '')}"
        autocomplete="one-time-code" enterkeyhint="go" required autofocus ${problem ? INVALID : ''}>
      ${problemLine(problem)}
      <button class="main">Sign in</button>
    </form>
    <form class="other-ways" method="post" action="resend?attempt=${id}">
      <button name="email" value="${escape(email)}">Send a new code</button>
      <a href="email?attempt=${id}">Change address</a>
    </form>`
  )
}

export const noAccountView: View = ({ id, email }) =>
  layout(
    'This server is private',
    `<p role="alert">There is no account for <strong>${escape(email ?? '')}</strong>, and this
      address is not allowed to make one. Ask whoever runs the server to add it.</p>
    <nav class="other-ways"><a href="email?attempt=${id}">Use another address</a></nav>`
  )

export const stoppedView: View = ({ problem = '' }) =>
  layout('Sign-in stopped', `<p role="alert">${escape(problem)}</p>`)

const INVALID = 'aria-invalid="true" aria-describedby="problem"'

function problemLine(problem?: string): string {
  return problem ? `<p id="problem" role="alert">${escape(problem)}</p>` : ''
}

function layout(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="${colors.page}">
    <title>${title}</title>
    <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(logoSvg)}">
    <style>${stylesheet}</style>
  </head>
  <body>
    <main>
      <header>${logoSvg} Cuepin</header>
      <h1>${title}</h1>
      ${content}
    </main>
  </body>
</html>`
}
