import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useCallback, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useConfirm } from '../components/ConfirmProvider'

/**
 * Asks for confirmation before Cancel, the back gesture or Android back removes a screen with unsaved changes.
 * Call the returned function after a successful save, before navigating, to skip the confirmation.
 */
export function useUnsavedChangesGuard(hasChanges: boolean, onDiscard?: () => unknown): () => void {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const confirm = useConfirm()
    const isRemovalAllowed = useRef(false)

    usePreventRemove(hasChanges, async ({ data }) => {
        if (!isRemovalAllowed.current) {
            const isConfirmed = await confirm({
                title: t('unsavedChanges.title'),
                message: t('unsavedChanges.message'),
                confirmLabel: t('unsavedChanges.discard'),
                cancelLabel: t('unsavedChanges.keepEditing'),
                isDestructive: true,
            })
            if (!isConfirmed) return
            await onDiscard?.()
        }
        navigation.dispatch(data.action)
    })

    return useCallback(() => {
        isRemovalAllowed.current = true
    }, [])
}
