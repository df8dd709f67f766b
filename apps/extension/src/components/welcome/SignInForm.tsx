import { describeError } from '@cuepin/core'
import { SERVER_FIELD, WELCOME } from '@cuepin/features/session'
import { useState, type ReactNode } from 'react'
import { Banner, Button, Form, Hint, TextField } from '@/components/ui'
import { useBackground, useSessionState } from '@/hooks/useBackground'

export function SignInForm(): ReactNode {
  const { session, signIn } = useBackground()
  const { serverUrl, notice } = useSessionState()
  // Null while the address field is hidden, as it is at first if a server is known.
  const [typedServer, setTypedServer] = useState(serverUrl ? null : '')
  const [problem, setProblem] = useState<string | null>(null)
  const [isBusy, setBusy] = useState(false)

  async function submit(): Promise<void> {
    setProblem(null)
    setBusy(true)
    try {
      if (typedServer !== null) await session.chooseServer(typedServer)
      await signIn()
    } catch (error) {
      setProblem(describeError(error))
    }
    setBusy(false)
  }

  return (
    <Form onSubmit={() => void submit()}>
      <Banner>{problem ?? notice}</Banner>
      {typedServer !== null && (
        <TextField
          autoFocus
          {...SERVER_FIELD}
          hint="The same one as in the phone app’s Settings."
          value={typedServer}
          onType={setTypedServer}
        />
      )}
      <Button
        type="submit"
        variant="primary"
        className="h-control"
        disabled={isBusy}
        isBusy={isBusy}
      >
        {WELCOME.signIn}
      </Button>
      {typedServer === null && (
        <div className="flex items-center justify-between gap-2">
          <Hint>{serverUrl}</Hint>
          <Button variant="plain" onClick={() => setTypedServer(serverUrl)}>
            Change server
          </Button>
        </div>
      )}
    </Form>
  )
}
