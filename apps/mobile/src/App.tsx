import { ExpoRoot } from 'expo-router'
import type { ComponentProps, ReactNode } from 'react'
import { ServicesContext, type Services } from '@/services/services'

interface AppProps {
  services: Services
  /** The files of `app/`. */
  routes: ComponentProps<typeof ExpoRoot>['context']
}

export function App({ services, routes }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  )
}
