import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'

export interface ServerProcess {
  url: string
  /** Gives the exit code, which is null if the signal killed the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>
}

/** Runs the production entry on a free port. */
export function startServerProcess(env: Record<string, string>): Promise<ServerProcess> {
  return runEntry(join(import.meta.dirname, '../src/index.ts'), /"port":(\d+)/, {
    PUBLIC_URL: 'https://cuepin.example.org',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'cuepin@example.org',
    ALLOWED_SIGN_UPS: 'everyone',
    PGPASSWORD: process.env.PGPASSWORD,
    PGPORT: process.env.PGPORT,
    ...env
  })
}

/** Waits until the entry prints its port. Rejects with its complaint if it does not start. */
export async function runEntry(
  entry: string,
  portPattern: RegExp,
  env: Record<string, string | undefined>
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [entry], { env: { HOST: '127.0.0.1', PORT: '0', ...env } })
  const exited = once(child, 'exit')

  const port = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const printedPort = portPattern.exec(line)?.[1]
      if (printedPort) resolve(printedPort)
    })
    text(child.stderr).then((complaint) => reject(new Error(complaint)))
  })

  return {
    url: `http://127.0.0.1:${port}`,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal)
      await exited
      return child.exitCode
    }
  }
}
