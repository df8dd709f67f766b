import type { Outlets } from '@cuepin/hooks/exports'
import { showError, showToast } from '@/components/ui'
import { useServices } from '@/services/services'

export function useOutlets(): Outlets {
  const { clipboard, files } = useServices()
  return { copy: clipboard.copy, saveFile: files.share, pickFile: files.pick, showToast, showError }
}
