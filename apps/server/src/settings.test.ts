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
