import { useMutation } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { LoadingState, Page } from '@/components/ui'
import { WelcomeScreen } from '@/components/welcome/WelcomeScreen'
import { useServices } from '@/services/services'

/** Where the sign-in page returns to. Once signed in, `GuardedStack` moves to the next screen. */
export default function SignInReturnScreen(): ReactNode {
  const { code = '', state = '' } = useLocalSearchParams<{ code?: string; state?: string }>()
  const { mutate: finish, error } = useMutation({ mutationFn: useServices().session.finishSignIn })
  useEffect(() => finish({ code, state }), [finish, code, state])

  if (error) return <WelcomeScreen />
  return (
    <Page>
      <LoadingState message="Signing you in" />
    </Page>
  )
}
