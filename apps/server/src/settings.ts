import { InputError } from '@cuepin/core'
import { omitBy } from 'es-toolkit'
import { z } from 'zod'
import { signUpEntrySchema } from './auth/signUps.ts'
import { summaryLimitsSchema } from './summaries/settings.ts'

const count = z.coerce.number().int().positive()
const commaList = z.string().transform((text) => text.split(/[\s,;]+/).filter(Boolean))
const proxyAddress = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected addresses or subnets, such as 10.0.0.0/8'
)

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address'),
  DATABASE_CONNECTIONS: count.default(10)
})

export const serverSettingsSchema = databaseSettingsSchema.extend({
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  /** Without it, the sign-in page is offered at whichever address the device called. */
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'Expected an https:// address' }).optional(),
  ALLOWED_SIGN_UPS: commaList.pipe(z.array(signUpEntrySchema)).default([]),
  TRUSTED_PROXIES: commaList.pipe(z.array(proxyAddress)).default(['loopback']),
  EXTRA_RETURN_ADDRESSES: commaList.pipe(z.array(z.url())).default([]),
  REQUESTS_PER_MINUTE: count.default(1200),
  SIGN_IN_REQUESTS_PER_MINUTE: count.default(600),
  MAILS_PER_ADDRESS_PER_HOUR: count.default(20),
  MAILS_PER_CLIENT_PER_HOUR: count.default(100),
  ...summaryLimitsSchema.shape
})

export type DatabaseSettings = z.infer<typeof databaseSettingsSchema>
export type ServerSettings = z.infer<typeof serverSettingsSchema>

/** Reads settings from the environment, and names every one that is missing or wrong. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  env: Record<string, string | undefined> = process.env
): Settings {
  const given = omitBy(env, (value) => !value?.trim())
  const { data, error } = schema.safeParse(given)
  if (!error) return data

  const problems = error.issues.map(({ path, message }) => {
    const name = String(path[0])
    return name in given ? `${name} is not valid. ${message}.` : `${name} is not set.`
  })
  throw new InputError('settings', problems.join('\n'))
}
