import { zodResolver } from '@hookform/resolvers/zod'
import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { Database } from '@/db/database'
import { deleteRecord } from '@/db/repositories/deletions'
import { saveTrailGhost } from '@/db/repositories/trailGhosts'
import { Button } from '@/modules/core/components/Button'
import { useConfirm } from '@/modules/core/components/ConfirmProvider'
import { FormScreen } from '@/modules/core/components/FormScreen'
import { FormTextField } from '@/modules/core/components/FormTextField'
import { useDraft } from '@/modules/core/editing/useDraft'
import { usePhotoPicker } from '@/modules/core/editing/usePhotoPicker'
import { describeError } from '@/modules/core/formatting/describeError'
import { playHaptic } from '@/modules/core/haptics'
import { useUnsavedChangesGuard } from '@/modules/core/hooks/useUnsavedChangesGuard'
import { useLocalMutation } from '@/modules/core/session/useLocalMutation'
import { type GhostFormValues, type GhostSource, ghostFormSchema } from '../ghostForm'
import { GhostPhotoField } from './GhostPhotoField'

export function GhostForm({ source }: { source: GhostSource }) {
    const { id, isNew, draftKey, saved } = source
    const { t } = useTranslation(['ghosts', 'common'])
    const router = useRouter()
    const confirm = useConfirm()
    const initial = source.draft ?? saved
    const { control, handleSubmit, setFocus } = useForm({
        defaultValues: initial.values,
        resolver: zodResolver(ghostFormSchema),
    })
    const values = useWatch({ control }) as GhostFormValues
    const [photos, setPhotos] = useState(initial.photos)
    const draft = useDraft({ key: draftKey, saved, current: { ...initial, values, photos } })
    const allowRemoval = useUnsavedChangesGuard(draft.hasChanges, draft.close)
    const picker = usePhotoPicker({
        onPicked: (photo) => setPhotos([photo]),
        recovery: { draft, editorHref: isNew ? '/ghost-editor' : `/ghost-editor?ghostId=${id}`, replacesPhotos: true },
    })

    const writeAndClose = useLocalMutation(
        (database, write: (database: Database) => Promise<void>) => write(database),
        {
            async onSuccess() {
                playHaptic('success')
                await draft.close()
                allowRemoval()
                router.back()
            },
        }
    )

    function saveGhost({ name, note }: GhostFormValues) {
        const input = {
            id,
            values: { name, note: note || null },
            photo: photos[0] ?? null,
            baseUpdatedAt: initial.baseUpdatedAt,
            draftKey,
        }
        writeAndClose.mutate((database) => saveTrailGhost(database, input))
    }

    async function deleteGhost() {
        const isConfirmed = await confirm({
            title: t('delete.title', { name: saved.values.name }),
            message: t('delete.message'),
            confirmLabel: t('common:actions.delete'),
            isDestructive: true,
        })
        if (isConfirmed) writeAndClose.mutate((database) => deleteRecord(database, 'trailGhost', id))
    }

    const failure = writeAndClose.error ?? draft.error

    return (
        <FormScreen
            title={t(isNew ? 'newTitle' : 'editTitle')}
            onCancel={router.back}
            error={failure ? describeError(failure) : null}
            primaryAction={{
                label: t('save'),
                isLoading: writeAndClose.isPending || writeAndClose.isSuccess,
                disabled: picker.isBusy,
                onPress: handleSubmit(saveGhost),
            }}
        >
            <FormTextField
                control={control}
                name="name"
                label={t('name')}
                placeholder={t('namePlaceholder')}
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('note')}
            />
            <FormTextField
                control={control}
                name="note"
                label={t('note')}
                placeholder={t('notePlaceholder')}
                multiline
                scrollEnabled={false}
            />
            <GhostPhotoField photo={photos[0]} picker={picker} onRemove={() => setPhotos([])} />
            {!isNew && <Button variant="plainDanger" label={t('delete.action')} onPress={deleteGhost} />}
        </FormScreen>
    )
}
