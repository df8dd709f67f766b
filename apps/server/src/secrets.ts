import { hash, randomBytes } from 'node:crypto'

export function newSecret(): string {
  return randomBytes(32).toString('base64url')
}

/** SHA-256 in base64url: what the database holds in place of a secret, and PKCE's S256. */
export function hashOf(text: string): string {
  return hash('sha256', text, 'base64url')
}
