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

/** Runs the production entry on a free port. Rejects with what it printed if it does not start. */
export async function startServerProcess(env: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, [join(import.meta.dirname, '../src/index.ts')], {
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://cuepin.example.org',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'cuepin@example.org',
      PGPASSWORD: process.env.PGPASSWORD,
      PGPORT: process.env.PGPORT,
      ...env
    }
  })
  const exited = once(child, 'exit')

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"Listening"')) resolve(JSON.parse(line).port)
    })
    text(child.stderr).then((printed) => reject(new Error(printed)))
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
