import { showError } from '@/components/ui'
import { useServices } from '@/services/services'

/** Returns a function that opens a page of the docs, or undefined if the build has no docs address. */
export function useGuide(page: 'server.md' | 'extension.md'): (() => void) | undefined {
  const { browser, build } = useServices()
  if (!build.docsUrl) return undefined
  const address = `${build.docsUrl.replace(/\/$/, '')}/${page}`
  return () => void browser.openPage(address).catch(showError)
}
