import Constants from 'expo-constants'

export interface Build {
  version: string
  /** Empty if the build names no server, in which case Welcome asks for one. */
  serverUrl: string
  supportUrl: string | undefined
  /** Where the pages of the project's `docs` folder can be read. */
  docsUrl: string | undefined
}

const DEV_SERVER_PORT = 4000

/** Only a bundle that Metro serves has a host, and the dev server runs on the same computer. */
function serverBesideMetro(): string {
  const metro = Constants.expoConfig?.hostUri
  return metro ? `http://${metro.replace(/:\d+$/, '')}:${DEV_SERVER_PORT}` : ''
}

export const build: Build = {
  version: Constants.expoConfig?.version ?? '',
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || serverBesideMetro(),
  supportUrl: process.env.EXPO_PUBLIC_SUPPORT_URL,
  docsUrl: process.env.EXPO_PUBLIC_DOCS_URL
}
