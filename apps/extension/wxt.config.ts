import { defineConfig } from 'wxt'
import rootPackage from '../../package.json' with { type: 'json' }
import { YOUTUBE_PAGES } from './src/messages/youtubePages.ts'

// The ids are fixed because the server's allow-list of sign-in return addresses is made from them.
const CHROMIUM_PUBLIC_KEY =
  'MIIBIjANBgkqhkiG9w0BAQEFAAOCAQ8AMIIBCgKCAQEAhxa+cdVYq1h/cGyeUEjLFJXF0SAH9NvgvIsB3l5fA7zuV+YWNW8sjU9iuURHeZPnjLajf5bCsoEw2y9d0Zuqy+sI3rQDV8adJIGfrKbIQwMJqQZzQsUWBsFZbD3YogRld3uXc8tpBCF2oHGF0h60AE5oaafl+auAJ8s9tX0EshlcJviKN0QKg1m8zPqiqT0eNokjHM1vFAJzkoftc7c/yHIYZ3tOuYtp0kipT4kIY2pg4c4Eb6pBTWFj783szh/iREHph/wBEOlKgW+GNOMIbMS3HcIpf6qtGZg0S/jfYKJDZ49n19oWwQaErYbAW+9Yc44zRVHAf/8cB5P6dkcReQIDAQAB'
const FIREFOX_ID = 'extension@cuepin'

const permissions = ['alarms', 'identity', 'unlimitedStorage']

const chromium = {
  permissions: [...permissions, 'scripting'],
  key: CHROMIUM_PUBLIC_KEY,
  minimum_chrome_version: '134'
}

const firefox = {
  permissions,
  browser_specific_settings: {
    gecko: {
      id: FIREFOX_ID,
      strict_min_version: '144.0',
      data_collection_permissions: { required: ['authenticationInfo', 'websiteContent'] }
    }
  }
}

export default defineConfig({
  srcDir: 'src',
  imports: false,
  manifestVersion: 3,
  modules: ['@wxt-dev/module-react'],
  webExt: { disabled: true },
  zip: { artifactTemplate: 'cuepin-{{version}}-{{browser}}.zip', zipSources: false },
  manifest: ({ browser }) => ({
    name: 'Cuepin',
    version: rootPackage.version,
    description: 'Keep the moment you are watching on YouTube as a clip, with one key.',
    action: { default_title: 'Open Cuepin' },
    host_permissions: [YOUTUBE_PAGES],
    // The page hears Alt+C itself. This command is for whoever wants other keys.
    commands: { capture: { description: 'Clip this moment, in place of Alt+C' } },
    web_accessible_resources: [{ resources: ['card.html'], matches: [YOUTUBE_PAGES] }],
    content_security_policy: {
      extension_pages: "script-src 'self' 'wasm-unsafe-eval'; object-src 'self'"
    },
    ...(browser === 'firefox' ? firefox : chromium)
  })
})
