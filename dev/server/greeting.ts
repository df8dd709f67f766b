import { networkInterfaces } from 'node:os'
import { TEST_LOGIN } from './testLogin.ts'

export function greeting(port: number, previewUrl: string): string {
  const onNetwork = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal)
  const host = onNetwork?.address ?? 'localhost'

  return `
Phone       Open Cuepin’s development build on this network, and enter http://${host}:8081
            It then finds the server at http://${host}:${port} by itself.
Preview     ${previewUrl}
Test login  ${TEST_LOGIN}
            Its code shows here, and at http://localhost:${port}/dev/inbox
`
}
