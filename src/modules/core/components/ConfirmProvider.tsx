import { createContext, type PropsWithChildren, use, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { Dialog } from './Dialog'

type ConfirmOptions = {
    title: string
    message?: string
    confirmLabel: string
    /** Defaults to "Cancel"; null omits the button, for a dialog that only informs. */
    cancelLabel?: string | null
    isDestructive?: boolean
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>
type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void }

const ConfirmContext = createContext<Confirm | null>(null)

export function ConfirmProvider({ children }: PropsWithChildren) {
    const { t } = useTranslation()
    const [requests, setRequests] = useState<ConfirmRequest[]>([])
    const [request] = requests

    const confirm = useCallback<Confirm>(
        (options) => new Promise((resolve) => setRequests((queue) => [...queue, { ...options, resolve }])),
        []
    )

    function resolveRequest(isConfirmed: boolean) {
        setRequests((queue) => queue.filter((queuedRequest) => queuedRequest !== request))
        request?.resolve(isConfirmed)
    }

    return (
        <ConfirmContext value={confirm}>
            {children}
            {request && (
                <Dialog title={request.title} message={request.message} onDismiss={() => resolveRequest(false)}>
                    <Button
                        label={request.confirmLabel}
                        variant={request.isDestructive ? 'danger' : 'primary'}
                        onPress={() => resolveRequest(true)}
                    />
                    {request.cancelLabel !== null && (
                        <Button
                            label={request.cancelLabel ?? t('actions.cancel')}
                            variant="neutral"
                            onPress={() => resolveRequest(false)}
                        />
                    )}
                </Dialog>
            )}
        </ConfirmContext>
    )
}

/** Returns a function that opens a dialog and resolves to true if the user confirms. */
export function useConfirm(): Confirm {
    const confirm = use(ConfirmContext)
    if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor')
    return confirm
}
