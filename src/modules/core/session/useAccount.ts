import { createContext, use } from 'react'
import type { Account } from '@/data/account/account'

export const AccountContext = createContext<Account | null>(null)

/** The open account. Available on every signed-in route. */
export function useAccount(): Account {
    const account = use(AccountContext)
    if (!account) throw new Error('useAccount requires an AccountProvider ancestor')
    return account
}
