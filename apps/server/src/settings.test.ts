import { expect, test } from 'vitest'
import { readSettings, serverSettingsSchema } from './settings.ts'

const read = (env) =>
  readSettings(serverSettingsSchema, { DATABASE_URL: 'postgres://db.example/cuepin', ...env })

test('takes an empty setting for one that is not set', () => {
  expect(read({ PORT: '' }).PORT).toBe(4000)
})

test('reads a list with spaces after its commas', () => {
  expect(read({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' }).TRUSTED_PROXIES).toEqual([
    '10.0.0.0/8',
    '::1'
  ])
})

test('names a wrong setting without repeating its value, which may hold a password', () => {
  expect(() => read({ DATABASE_URL: 'mysql://cuepin:secret@db.example' })).toThrow(
    /^DATABASE_URL is not valid. Expected a postgres:\/\/ address.$/
  )
})

test('refuses "true" as the trusted proxies', () => {
  expect(() => read({ TRUSTED_PROXIES: 'true' })).toThrow('TRUSTED_PROXIES is not valid')
})

test.each([
  ['Everyone', ['everyone']],
  ['Ada@Example.org; <grace@example.org>', ['ada@example.org', 'grace@example.org']],
  ['a.example, @B.example, *@c.example', ['@a.example', '@b.example', '@c.example']],
  ['bücher.example', ['@xn--bcher-kva.example']]
])('reads "%s" as who may sign up', (ALLOWED_SIGN_UPS, entries) => {
  expect(read({ ALLOWED_SIGN_UPS }).ALLOWED_SIGN_UPS).toEqual(entries)
})

test.each(['true', '*', '*.example.org', 'ada@'])('refuses "%s" as who may sign up', (entry) => {
  expect(() => read({ ALLOWED_SIGN_UPS: `ada@example.org, ${entry}` })).toThrow(
    `ALLOWED_SIGN_UPS is not valid. Expected addresses, domains or "everyone", and found "${entry}".`
  )
})
