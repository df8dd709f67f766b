import { execFileSync } from 'node:child_process'
import { join } from 'node:path'
import { expect, test } from 'vitest'

// Even with --omit=dev, npm follows a devDependency on a workspace and installs all that it needs.
// So the workspaces that the server's tests use are devDependencies of the root.
test('installing the server brings nothing of the apps with it', () => {
  const query = ['query', '--package-lock-only', ':path(apps/server) *']
  const found = execFileSync('npm', query, {
    cwd: join(import.meta.dirname, '../..'),
    maxBuffer: Infinity
  })
  const names = JSON.parse(found).map(({ name }) => name)

  expect(names).toContain('express')
  expect(names).not.toContain('react')
})
