import { createContext, use, useSyncExternalStore } from 'react'
import type { AccountManager, AccountState } from '@/data/account/accountManager'

export const AccountManagerContext = createContext<AccountManager | null>(null)

export function useAccountManager(): AccountManager {
    const accountManager = use(AccountManagerContext)
    if (!accountManager) throw new Error('useAccountManager requires an AccountManagerContext provider')
    return accountManager
}

export function useAccountState(): AccountState {
    const { subscribe, getState } = useAccountManager()
    return useSyncExternalStore(subscribe, getState)
}
