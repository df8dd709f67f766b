import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { call, serverForFile } from '../test/serverFixtures.ts'
import { createLog } from './log.ts'

const server = await serverForFile()

function logged(err) {
  const lines = []
  createLog({ write: (line) => lines.push(line) }).error({ err }, 'It failed')
  return lines.join()
}

test('logs a database error’s code, and not the value that it quotes', async () => {
  const error = await sql`select ${'my private note'}::uuid`
    .execute(server.db)
    .catch((error) => error)

  expect(error.message).toContain('my private note')
  expect(logged(error)).toContain('"code":"22P02"')
  expect(logged(error)).not.toContain('private')
})

test('logs where the cause of an error arose, and none of its message', () => {
  const line = logged(new Error('Outer', { cause: new Error('a note\n    at my private place') }))

  expect(JSON.parse(line).err.cause.stack[0]).toContain('log.test.ts')
  expect(line).not.toContain('private')
})

test('logs a request by its route’s pattern alone', async () => {
  const { token } = await server.signIn()

  await call(server, 'GET', '/clips/private/note-versions?search=private', { token })

  await expect
    .poll(() => JSON.parse(server.logs.at(-1)))
    .toEqual({
      level: 30,
      time: expect.any(Number),
      pid: expect.any(Number),
      hostname: expect.any(String),
      req: { method: 'GET' },
      res: { route: '/clips/:id/note-versions', statusCode: 400 },
      responseTime: expect.any(Number),
      msg: 'request completed'
    })
})
