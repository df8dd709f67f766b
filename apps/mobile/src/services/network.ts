import type { Network } from '@cuepin/library'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { createStore } from 'zustand'

export function watchNetwork(): Network {
  const online = createStore<boolean>(() => true)
  // Not `isInternetReachable`: a server at home answers on a network that has no internet.
  const take = ({ isConnected = true }: NetworkState): void => online.setState(isConnected)

  addNetworkStateListener(take)
  void getNetworkStateAsync().then(take)
  return { isOnline: online.getState, subscribe: online.subscribe }
}
