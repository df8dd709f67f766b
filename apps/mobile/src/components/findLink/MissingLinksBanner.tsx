import { useMissingLinks } from '@cuepin/features/links'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Banner } from '@/components/ui'

export function MissingLinksBanner(): ReactNode {
  const { label } = useMissingLinks()
  if (!label) return null
  const action = { label: 'Find links', onPress: () => router.navigate('/find-links') }
  return <Banner icon="link" message={label} action={action} />
}
