import { range } from 'es-toolkit'
import { expect, test } from 'vitest'
import { playHistories } from './histories/history.ts'

test(
  'three devices on a bad network end up equal, and lose nothing',
  { timeout: 300_000 },
  async () => {
    await expect(playHistories(range(60))).resolves.toBeUndefined()
  }
)
