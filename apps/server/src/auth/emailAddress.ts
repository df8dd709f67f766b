import { domainToASCII } from 'node:url'
import { parseInput, withoutInvisibles } from '@cuepin/core'
import { z } from 'zod'

const HINT = 'Enter an email address, such as name@example.org'

const emailSchema = z
  .email({ pattern: z.regexes.html5Email, error: HINT })
  .regex(/@.+\./, HINT)
  .max(254, HINT)

/** Such as "Ada Lovelace <ada@example.org>". */
const NAME_AND_ADDRESS = /^[^<]*<([^<>]*)>$/
const DOMAIN_IN_ANY_SCRIPT = /(?<=@)[\p{L}\p{M}\p{N}.-]+$/u

/** Reads an address as people type or paste it, so that one mailbox is one account. */
export function parseEmailAddress(typed: string): string {
  const text = withoutInvisibles(typed.normalize('NFKC')).trim().toLowerCase()
  const address = text
    .replace(NAME_AND_ADDRESS, '$1')
    .replace(/^mailto:/, '')
    .replace(DOMAIN_IN_ANY_SCRIPT, (domain) => domainToASCII(domain))
  return parseInput(emailSchema, address)
}
