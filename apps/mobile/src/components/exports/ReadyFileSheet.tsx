import { describeError } from '@cuepin/core'
import { useMutation } from '@tanstack/react-query'
import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { create } from 'zustand'
import { Banner, Button, Row, Rows, Sheet, showToast } from '@/components/ui'
import type { WrittenFile } from '@/services/files'
import { useServices } from '@/services/services'

const useReadyFile = create<{ file: WrittenFile | null }>(() => ({ file: null }))

export function offerFile(file: WrittenFile): void {
  useReadyFile.setState({ file })
}

function close(): void {
  useReadyFile.setState({ file: null })
}

/** Asks where an offered file should go. Mount it once, below the account. */
export function ReadyFileSheet(): ReactNode {
  const { file } = useReadyFile()
  // Signing out unmounts this, and the file must not be offered to the next person who signs in.
  useEffect(() => close, [])

  return (
    <Sheet title="Your file is ready" isOpen={file !== null} onClose={close}>
      {file && <Destinations file={file} />}
    </Sheet>
  )
}

function Destinations({ file }: { file: WrittenFile }): ReactNode {
  const { files } = useServices()
  const sharing = useMutation({ mutationFn: () => files.share(file), onSuccess: close })
  const saving = useMutation({
    mutationFn: () => files.saveToFolder(file),
    onSuccess: (isSaved) => {
      if (!isSaved) return
      close()
      showToast('File saved')
    }
  })
  const error = saving.error ?? sharing.error

  return (
    <>
      <Rows>
        <Row icon="file" title={file.name} />
      </Rows>
      {error && <Banner icon="alert-circle" tone="danger" message={describeError(error)} />}
      <View className="gap-2">
        <Button
          icon="share-2"
          label="Share"
          accessibilityLabel="Share the file"
          onPress={() => sharing.mutate()}
        />
        <Button
          variant="secondary"
          icon="folder"
          label="Save to a folder"
          loading={saving.isPending}
          onPress={() => saving.mutate()}
        />
      </View>
    </>
  )
}
