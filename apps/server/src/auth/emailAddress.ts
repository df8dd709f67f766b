import { domainToASCII } from 'node:url'
import { parseInput, withoutInvisibles } from '@cuepin/core'
import { z } from 'zod'

const HINT = 'Enter an email address, such as name@example.org'

const emailSchema = z
  .email({ pattern: z.regexes.html5Email, error: HINT })
  .regex(/@.+\./, HINT)
  .max(254, HINT)

/** Reads an address as people type or paste it, so that one mailbox is one account. */
export function parseEmailAddress(typed: string): string {
  const text = withoutInvisibles(typed.normalize('NFKC')).trim().toLowerCase()
  const address = text.replace(/^[^<]*<([^<>]*)>$/, '$1').replace(/^mailto:/, '')
  const [mailbox, domain = '', ...more] = address.split('@')
  const asciiDomain = /^[\p{L}\p{M}\p{N}.-]+$/u.test(domain) ? domainToASCII(domain) : domain
  return parseInput(emailSchema, [mailbox, asciiDomain, ...more].join('@'))
}
