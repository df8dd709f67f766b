import { execFileSync } from 'node:child_process'
import { basename, join } from 'node:path'
import { expect, test } from 'vitest'

// Even with --omit=dev, npm follows a devDependency on a workspace and installs all that it needs.
// So the workspaces that the server's tests use are devDependencies of the root.
test('installing the server brings nothing of the apps with it', () => {
  const args = ['ls', '--package-lock-only', '--all', '--parseable', '-w', '@cuepin/server']
  const root = join(import.meta.dirname, '../..')
  const folders = execFileSync('npm', args, { cwd: root, encoding: 'utf8' }).split('\n')
  const names = folders.map((folder) => basename(folder))

  expect(names).toContain('express')
  expect(names).not.toContain('react')
})
