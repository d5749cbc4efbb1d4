import type { PropsWithChildren } from 'react'
import type { Adapters } from '@/adapters/adapters'
import type { AccountManager } from '@/data/account/accountManager'
import { AccountManagerContext } from './useAccountManager'
import { AdaptersContext } from './useAdapters'

export interface AppServicesProps {
    adapters: Adapters
    accountManager: AccountManager
}

/** Provides the objects that an entry point creates once per process. */
export function AppServices({ adapters, accountManager, children }: PropsWithChildren<AppServicesProps>) {
    return (
        <AdaptersContext value={adapters}>
            <AccountManagerContext value={accountManager}>{children}</AccountManagerContext>
        </AdaptersContext>
    )
}
