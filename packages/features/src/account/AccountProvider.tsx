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
  const [queryClient] = useState(createQueryClient)

  useEffect(() => followLibrary(account.library, queryClient), [account, queryClient])
  // Reading tags waits for the search index, which can take seconds. They are followed separately,
  // so that they do not hold up the lists.
  useEffect(() => followLibrary(account.library, queryClient, ['tags']), [account, queryClient])

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  )
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: logError }),
    mutationCache: new MutationCache({ onError: logError }),
    defaultOptions: {
      // SQLite holds the data and works offline. So no query waits for the network, and no result
      // is cached once its screen has closed.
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
