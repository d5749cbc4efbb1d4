import { QueryClientProvider } from '@tanstack/react-query'
import { type PropsWithChildren, useEffect, useState } from 'react'
import type { Account } from '@/data/account/account'
import { startSyncScheduler } from '@/data/sync/scheduler'
import { getPrivacy } from '@/db/repositories/privacy'
import { getProfile } from '@/db/repositories/profile'
import { createQueryClient, LOCAL_QUERY_KEY } from './queryClient'
import { AccountContext } from './useAccount'
import { useAccountState } from './useAccountManager'
import { useAdapters } from './useAdapters'
import { useLocalQuery } from './useLocalQuery'
import { PrivacyContext } from './usePrivacy'
import { ProfileContext } from './useProfile'

/** Provides the open account to the signed-in routes, and keeps it syncing while they are mounted. */
export function AccountProvider({ children }: PropsWithChildren) {
    const state = useAccountState()
    if (state.status !== 'signedIn') return null
    return (
        <AccountScope key={state.account.userId} account={state.account}>
            <AccountRecords>{children}</AccountRecords>
        </AccountScope>
    )
}

/** Each account has its own query cache, so that none of its data reaches the next account on this phone. */
function AccountScope({ account, children }: PropsWithChildren<{ account: Account }>) {
    const adapters = useAdapters()
    const [queryClient] = useState(createQueryClient)

    useEffect(() => {
        return account.sync.subscribeToChanges(() => void queryClient.invalidateQueries({ queryKey: LOCAL_QUERY_KEY }))
    }, [account, queryClient])
    useEffect(() => startSyncScheduler(account.sync, adapters), [account, adapters])

    return (
        <AccountContext value={account}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </AccountContext>
    )
}

function AccountRecords({ children }: PropsWithChildren) {
    const { data } = useLocalQuery(
        ['accountRecords'],
        async (database) => ({ profile: await getProfile(database), privacy: await getPrivacy(database) }),
        { throwOnError: (_error, query) => query.state.data === undefined }
    )
    if (!data) return null
    return (
        <ProfileContext value={data.profile}>
            <PrivacyContext value={data.privacy}>{children}</PrivacyContext>
        </ProfileContext>
    )
}
