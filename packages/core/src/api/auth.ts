import { z } from 'zod'
import { idSchema, instantSchema } from '../model/fields.ts'

/** The code of the one 401 that tells a device to erase its library. */
export const ACCOUNT_DELETED = 'account-deleted'

/** The body of every refusal. The message is written for the person. */
export const refusalSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() })
})

const userSchema = z.object({ id: idSchema, email: z.string(), createdAt: instantSchema })

export const signInStartSchema = z.object({
  redirectUri: z.string().max(500),
  state: z.string().regex(/^[\w-]{16,128}$/),
  /** The verifier's SHA-256 in base64url, as in PKCE's S256 method. */
  codeChallenge: z.string().regex(/^[\w-]{43}$/)
})

export const signInPageSchema = z.object({ url: z.string().regex(/^https?:\/\//) })

export const codeExchangeSchema = z.object({
  code: z.string().max(128),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/)
})

export const signedInSchema = z.object({ token: z.string(), user: userSchema })

export type User = z.infer<typeof userSchema>
export type SignInStart = z.infer<typeof signInStartSchema>
export type CodeExchange = z.infer<typeof codeExchangeSchema>
export type SignedIn = z.infer<typeof signedInSchema>
