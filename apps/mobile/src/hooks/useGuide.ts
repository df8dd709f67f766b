import { showError } from '@/components/ui'
import { useServices } from '@/services/services'

/** Gives what opens a page of Cuepin's docs, or undefined if the build does not say where they are. */
export function useGuide(page: 'server.md' | 'extension.md'): (() => void) | undefined {
  const { browser, build } = useServices()
  if (!build.docsUrl) return undefined
  const address = `${build.docsUrl.replace(/\/$/, '')}/${page}`
  return () => void browser.openPage(address).catch(showError)
}
