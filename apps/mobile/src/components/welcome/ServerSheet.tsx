import { describeError } from '@cuepin/core'
import { SERVER_FIELD } from '@cuepin/features/session'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { Button, Sheet, Text, TextField, type SheetProps } from '@/components/ui'
import { useGuide } from '@/hooks/useGuide'
import { useServices, useSessionState } from '@/services/services'

export function ServerSheet(props: SheetProps): ReactNode {
  return (
    <Sheet title="Choose a server" {...props}>
      <ServerForm onSaved={props.onClose} />
    </Sheet>
  )
}

function ServerForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const [address, setAddress] = useState(useSessionState().serverUrl)
  const choice = useMutation({ mutationFn: useServices().session.chooseServer, onSuccess: onSaved })
  const save = (): void => choice.mutate(address)
  const openGuide = useGuide('server.md')

  return (
    <>
      <TextField
        {...SERVER_FIELD}
        hint="Your account and a copy of your clips live there."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={address}
        error={choice.error && describeError(choice.error)}
        onChangeText={setAddress}
        onSubmitEditing={save}
      />
      <Button label="Use this server" onPress={save} />
      {openGuide ? (
        <Button
          label="How to run your own"
          icon="external-link"
          variant="plain"
          onPress={openGuide}
        />
      ) : (
        <Text variant="meta" tone="quiet">
          To run your own, follow docs/server.md in Cuepin’s source code.
        </Text>
      )}
    </>
  )
}
