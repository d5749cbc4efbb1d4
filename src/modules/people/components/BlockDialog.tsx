import { useTranslation } from 'react-i18next'
import { updatePrivacy } from '@/db/repositories/privacy'
import { Button } from '@/modules/core/components/Button'
import { Dialog } from '@/modules/core/components/Dialog'
import { useErrorDialog } from '@/modules/core/hooks/useErrorDialog'
import { useLocalMutation } from '@/modules/core/session/useLocalMutation'
import { usePrivacy } from '@/modules/core/session/usePrivacy'

type Props = { trailName: string; onBlock: () => void; onClose: () => void }

/** A blocked hiker can still open a public web page, so a public profile is also offered to go private. */
export function BlockDialog({ trailName, onBlock, onClose }: Props) {
    const { t } = useTranslation(['people', 'common'])
    const isPublic = usePrivacy().profileVisibility === 'public'
    const showError = useErrorDialog()
    const privacyMutation = useLocalMutation((database) => updatePrivacy(database, { profileVisibility: 'private' }), {
        onError: showError,
    })

    function blockHiker() {
        onClose()
        onBlock()
    }

    function blockAndSetPrivate() {
        privacyMutation.mutate()
        blockHiker()
    }

    return (
        <Dialog
            title={t('block.title', { trailName })}
            message={t(isPublic ? 'block.publicMessage' : 'block.message')}
            onDismiss={onClose}
        >
            {isPublic && <Button variant="danger" label={t('block.andGoPrivate')} onPress={blockAndSetPrivate} />}
            <Button
                variant={isPublic ? 'plainDanger' : 'danger'}
                label={t(isPublic ? 'block.only' : 'block.confirm')}
                onPress={blockHiker}
            />
            <Button variant="neutral" label={t('common:actions.cancel')} onPress={onClose} />
        </Dialog>
    )
}
