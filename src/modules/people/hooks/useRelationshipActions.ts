import { useTranslation } from 'react-i18next'
import type { ApiClient } from '@/data/api/client'
import { hasErrorCode } from '@/data/api/errors'
import type { HikerSummary } from '@/data/api/socialTypes'
import { useConfirm } from '@/modules/core/components/ConfirmProvider'
import { playHaptic } from '@/modules/core/haptics'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { useMessageDialog } from '@/modules/core/hooks/useMessageDialog'
import { useServerMutation } from '@/modules/core/session/useServerMutation'

export interface RelationshipActions {
    follow: () => void
    setTramily: (isTramily: boolean) => void
    /** Asks first if the hiker is tramily, because unfollowing also removes the mark. */
    unfollow: () => Promise<void>
    block: () => void
    unblock: () => void
    isPending: boolean
}

/** A failed action opens a dialog. */
export function useRelationshipActions({ userId, trailName, isTramily }: HikerSummary): RelationshipActions {
    const { t } = useTranslation('people')
    const confirm = useConfirm()
    const showError = useErrorDialog()
    const showMessage = useMessageDialog()
    const params = { path: { userId } }

    function reportFailure(error: Error): void {
        if (hasErrorCode(error, 'follow_limit_reached')) showMessage(t('followLimit.title'), t('followLimit.message'))
        else showError(error)
    }

    const { mutate, isPending } = useServerMutation(
        (api, request: (api: ApiClient) => Promise<unknown>) => request(api),
        {
            onSuccess: () => playHaptic('light'),
            onError: reportFailure,
        }
    )

    function setTramily(isMarked: boolean): void {
        mutate((api) => api.PUT('/follows/{userId}', { params, body: { isTramily: isMarked } }))
    }

    async function unfollow(): Promise<void> {
        const isConfirmed =
            !isTramily ||
            (await confirm({
                title: t('unfollowTramily.title', { trailName }),
                message: t('unfollowTramily.message'),
                confirmLabel: t('unfollow'),
                isDestructive: true,
            }))
        if (isConfirmed) mutate((api) => api.DELETE('/follows/{userId}', { params }))
    }

    return {
        follow: () => setTramily(false),
        setTramily,
        unfollow,
        block: () => mutate((api) => api.PUT('/blocks/{userId}', { params })),
        unblock: () => mutate((api) => api.DELETE('/blocks/{userId}', { params })),
        isPending,
    }
}
