import { hash, randomUUID } from 'node:crypto'
import { connectBackend } from '@cuepin/backend-client'

export const newAddress = () => `${randomUUID()}@example.org`

/** Begins a sign-in as an app does, and fills in its page as a browser without JavaScript does. */
export async function beginSignIn(
  server,
  { redirectUri = 'cuepin://sign-in-return', headers } = {}
) {
  const { auth } = connectBackend({ serverUrl: server.url })
  const state = randomUUID()
  const verifier = randomUUID() + randomUUID()
  const codeChallenge = hash('sha256', verifier, 'base64url')
  const { url } = await auth.start({ redirectUri, state, codeChallenge })

  async function submit(form, fields, redirect = 'follow') {
    const response = await fetch(`${server.url}/sign-in/${form}${new URL(url).search}`, {
      method: 'POST',
      body: new URLSearchParams(fields),
      headers,
      redirect
    })
    const html = await response.text()
    const link = URL.parse(response.headers.get('Location'))
    return {
      status: response.status,
      html,
      problem: /role="alert">(.*?)</.exec(html)?.[1],
      link,
      returnCode: link?.searchParams.get('code')
    }
  }

  return {
    url,
    state,
    enterAddress: (email) => submit('email', { email }),
    resend: (email) => submit('resend', { email }),
    enterCode: (code) => submit('code', { code }, 'manual'),
    exchange: (code, codeVerifier = verifier) => auth.exchange({ code, codeVerifier })
  }
}

/** A sign-in that has got as far as the mail. */
export async function awaitingCode(server, email = newAddress()) {
  const visit = await beginSignIn(server)
  await visit.enterAddress(email)
  const code = server.lastCode(email)
  const wrongCode = code.replace(/^\d/, (digit) => (digit === '0' ? '1' : '0'))
  return { ...visit, email, code, wrongCode }
}
