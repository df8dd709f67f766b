import { InputError, signedInSchema } from '@cuepin/core'
import { z } from 'zod'
import { sha256Base64Url, storedSecret, type SessionServices } from './services.ts'

/** A token stays beside the address of the server that gave it, and goes to no other. */
export const credentialsSchema = signedInSchema.extend({
  serverUrl: z.string(),
  deletionRequestedAt: z.number().nullable()
})

export type Credentials = z.infer<typeof credentialsSchema>

/** The parameters of the link that the sign-in page returns through. */
export interface SignInReturn {
  code: string
  state: string
}

export interface SignIn {
  begin: (serverUrl: string, redirectUri: string) => Promise<string>
  finish: (link: SignInReturn) => Promise<Credentials>
}

const attemptSchema = z.object({
  serverUrl: z.string(),
  state: z.string(),
  codeVerifier: z.string()
})

/** A second press of Sign in can bring an earlier page back, whose code must still work. */
const KEPT_ATTEMPTS = 5

export function createSignIn(services: SessionServices): SignIn {
  const { connect, crypto } = services
  // Stored, because Android may end the process while the person reads their mail.
  const attempts = storedSecret(services, 'signInAttempts', attemptSchema.array())

  return {
    begin: async (serverUrl, redirectUri) => {
      const state = crypto.randomUUID()
      const codeVerifier = crypto.randomUUID() + crypto.randomUUID()
      const codeChallenge = await sha256Base64Url(services, codeVerifier)
      const { url } = await connect({ serverUrl }).auth.start({ redirectUri, state, codeChallenge })
      const stored = (await attempts.get()) ?? []
      // Choosing another server ends the attempts at the last one.
      const earlier = stored.filter((attempt) => attempt.serverUrl === serverUrl)
      await attempts.set([...earlier, { serverUrl, state, codeVerifier }].slice(-KEPT_ATTEMPTS))
      return url
    },

    finish: async ({ code, state }) => {
      const begun = (await attempts.get())?.find((attempt) => attempt.state === state)
      if (!begun) {
        throw new InputError(
          'foreign-link',
          'That sign-in was not started here. Please sign in again.'
        )
      }
      const { serverUrl, codeVerifier } = begun
      const signedIn = await connect({ serverUrl }).auth.exchange({ code, codeVerifier })
      await attempts.remove()
      return { ...signedIn, serverUrl, deletionRequestedAt: null }
    }
  }
}
