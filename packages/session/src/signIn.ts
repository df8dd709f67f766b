import { InputError, signedInSchema } from '@cuepin/core'
import { z } from 'zod'
import { secretAt } from './secret.ts'
import type { SessionServices } from './services.ts'
import { sha256Base64Url } from './sha256.ts'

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

export function createSignIn(services: SessionServices): SignIn {
  const { connect, crypto } = services
  // Stored, because Android may end the process while the person reads their mail.
  const attempt = secretAt(services, 'signInAttempt', attemptSchema)

  return {
    begin: async (serverUrl, redirectUri) => {
      const state = crypto.randomUUID()
      const codeVerifier = crypto.randomUUID() + crypto.randomUUID()
      const codeChallenge = await sha256Base64Url(services, codeVerifier)
      const { url } = await connect({ serverUrl }).auth.start({ redirectUri, state, codeChallenge })
      await attempt.set({ serverUrl, state, codeVerifier })
      return url
    },

    finish: async ({ code, state }) => {
      const begun = await attempt.get()
      if (!begun || begun.state !== state) {
        throw new InputError(
          'foreign-link',
          'That sign-in was not started here. Please sign in again.'
        )
      }
      const { serverUrl, codeVerifier } = begun
      const signedIn = await connect({ serverUrl }).auth.exchange({ code, codeVerifier })
      await attempt.remove()
      return { ...signedIn, serverUrl, deletionRequestedAt: null }
    }
  }
}
