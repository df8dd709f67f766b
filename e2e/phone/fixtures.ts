import { test as base } from '@playwright/test'
import { withStack } from './stack.ts'

export { expect } from '@playwright/test'

/** The tests share one server and preview, and each signs in as another person. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  stack: [({}, provide) => withStack(provide), { scope: 'worker', timeout: 300_000 }]
})
