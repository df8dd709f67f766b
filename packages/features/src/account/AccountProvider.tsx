import { logError } from '@cuepin/core'
import type { Account } from '@cuepin/session'
import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query'
import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode
} from 'react'
import { followLibrary } from './followLibrary.ts'

const AccountContext = createContext<Account | null>(null)

interface AccountProviderProps {
  account: Account
  children: ReactNode
}

/** Gives its children the account, and keeps what they read from its library up to date. */
export function AccountProvider(props: AccountProviderProps): ReactNode {
  // The key gives each person a cache of their own.
  return <AccountScope key={props.account.user.id} {...props} />
}

function AccountScope({ account, children }: AccountProviderProps): ReactNode {
  const [queries] = useState(createQueryClient)

  useEffect(() => followLibrary(account.library, queries), [account, queries])
  // Tags wait for the search index, which can be seconds behind. No list should wait with them.
  useEffect(() => followLibrary(account.library, queries, ['tags']), [account, queries])

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </AccountContext>
  )
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: logError }),
    mutationCache: new MutationCache({ onError: logError }),
    defaultOptions: {
      // SQLite is the store and works offline, so nothing waits for a network or outlives its screen.
      queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 }
    }
  })
}

export function useAccount(): Account {
  const account = use(AccountContext)
  if (!account) throw new Error('useAccount needs an AccountProvider above it')
  return account
}

export function useIsOnline(): boolean {
  const { network } = useAccount()
  return useSyncExternalStore(network.subscribe, network.isOnline)
}
