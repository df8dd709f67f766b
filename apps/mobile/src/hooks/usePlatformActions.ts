import type { PlatformActions } from '@cuepin/features/exports'
import { offerFile } from '@/components/exports/ReadyFileSheet'
import { showError, showToast } from '@/components/ui'
import { useServices } from '@/services/services'

export function usePlatformActions(): PlatformActions {
  const { clipboard, files, downloadThumbnail } = useServices()
  return {
    copy: clipboard.copy,
    shareText: files.shareText,
    saveFile: async (file) => offerFile(await files.write(file)),
    pickFile: files.pick,
    downloadThumbnail,
    showToast,
    showError
  }
}
