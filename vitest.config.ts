import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{apps/server,apps/extension,packages,dev}/**/*.test.{ts,tsx}', 'e2e/**/*.test.ts'],
    // Many tests make a PostgreSQL database or start a process, which is slow on a busy machine.
    testTimeout: 60_000,
    hookTimeout: 60_000
  }
})
