import { chromiumPath } from '@cuepin/dev/chromium'
import { defineConfig } from '@playwright/test'

// There is no `webServer`: each project's fixtures start what it needs, on free ports.
export default defineConfig({
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: '75%',
  reporter: 'list',
  use: { launchOptions: { executablePath: chromiumPath() }, screenshot: 'only-on-failure' },
  projects: [
    { name: 'webviews', testDir: 'e2e/webviews' },
    { name: 'extension-build', testDir: 'e2e/extension', testMatch: 'build.setup.ts' },
    { name: 'extension', testDir: 'e2e/extension', dependencies: ['extension-build'] },
    // Two previews at once would write the same cache of styles.
    { name: 'phone', testDir: 'e2e/phone', workers: 1 }
  ]
})
