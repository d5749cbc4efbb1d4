import { zodResolver } from '@hookform/resolvers/zod'
import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { unwrapResponse } from '@/data/api/client'
import { hasErrorCode } from '@/data/api/errors'
import { storeTrailName, updateProfile } from '@/db/repositories/profile'
import { MAX_BIO_LENGTH, MAX_STATUS_MESSAGE_LENGTH } from '@/domain/schemas'
import { countCharacters } from '@/domain/validation'
import { FormScreen } from '@/modules/core/components/FormScreen'
import { FormTextField } from '@/modules/core/components/FormTextField'
import { getEditedFields } from '@/modules/core/editing/draftEdits'
import { useDraft } from '@/modules/core/editing/useDraft'
import { usePhotoPicker } from '@/modules/core/editing/usePhotoPicker'
import { describeError } from '@/modules/core/formatting/describeError'
import { playHaptic } from '@/modules/core/haptics'
import { useUnsavedChangesGuard } from '@/modules/core/hooks/useUnsavedChangesGuard'
import { useAccount } from '@/modules/core/session/useAccount'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { useLocalMutation } from '@/modules/core/session/useLocalMutation'
import {
    getProfileChanges,
    PROFILE_DRAFT_KEY,
    type ProfileFormValues,
    type ProfileSource,
    profileFormSchema,
} from '../profileForm'
import { AvatarField } from './AvatarField'

export function ProfileForm({ source: { saved, draft: storedDraft } }: { source: ProfileSource }) {
    const { t } = useTranslation(['people', 'common'])
    const router = useRouter()
    const { api } = useAccount()
    const isOnline = useIsOnline()
    const initial = storedDraft ?? saved
    const { control, handleSubmit, setError } = useForm({
        defaultValues: { ...saved.values, ...(storedDraft && getEditedFields(storedDraft.values)) },
        resolver: zodResolver(profileFormSchema),
    })
    const values = useWatch({ control }) as ProfileFormValues
    const [photos, setPhotos] = useState(initial.photos)
    const draft = useDraft({
        key: PROFILE_DRAFT_KEY,
        saved: { ...saved, values: { edited: saved.values, initial: saved.values } },
        current: { ...initial, values: { edited: values, initial: saved.values }, photos },
    })
    const allowRemoval = useUnsavedChangesGuard(draft.hasChanges, draft.close)
    const picker = usePhotoPicker({
        onPicked: (photo) => setPhotos([photo]),
        recovery: { draft, editorHref: '/profile-editor', replacesPhotos: true },
    })

    const save = useLocalMutation(
        async (database, validValues: ProfileFormValues) => {
            if (validValues.trailName !== saved.values.trailName) {
                const body = { trailName: validValues.trailName }
                await storeTrailName(
                    database,
                    (await unwrapResponse(api.PUT('/account/trail-name', { body }))).trailName
                )
            }
            await updateProfile(database, getProfileChanges(saved, validValues, photos[0]))
            await draft.close()
        },
        {
            onSuccess() {
                playHaptic('success')
                allowRemoval()
                router.back()
            },
            onError(error) {
                if (hasErrorCode(error, 'trail_name_taken'))
                    setError('trailName', { message: t('editor.trailNameTaken') }, { shouldFocus: true })
            },
        }
    )

    const failure = hasErrorCode(save.error, 'trail_name_taken') ? null : (save.error ?? draft.error)
    const formatCounter = (text: string, limit: number) => t('editor.counter', { length: countCharacters(text), limit })

    return (
        <FormScreen
            title={t('editor.title')}
            onCancel={router.back}
            error={failure ? describeError(failure) : null}
            primaryAction={{
                label: t('editor.save'),
                isLoading: save.isPending || save.isSuccess,
                disabled: picker.isBusy,
                onPress: handleSubmit((validValues) => save.mutate(validValues)),
            }}
        >
            <AvatarField
                trailName={saved.values.trailName}
                photo={photos[0]}
                picker={picker}
                onRemove={() => setPhotos([])}
            />
            <FormTextField
                control={control}
                name="trailName"
                label={t('editor.trailName')}
                hint={t(isOnline ? 'editor.trailNameHint' : 'editor.trailNameOffline')}
                // A name that was edited before going offline must stay editable, so that it can be reverted.
                readOnly={!isOnline && values.trailName === saved.values.trailName}
                autoCapitalize="words"
                autoCorrect={false}
                textContentType="nickname"
                returnKeyType="done"
            />
            <FormTextField
                control={control}
                name="statusMessage"
                label={t('editor.statusMessage')}
                placeholder={t('editor.statusMessagePlaceholder')}
                hint={t('editor.statusMessageHint')}
                counter={formatCounter(values.statusMessage, MAX_STATUS_MESSAGE_LENGTH)}
                multiline
                scrollEnabled={false}
            />
            <FormTextField
                control={control}
                name="bio"
                label={t('editor.bio')}
                placeholder={t('editor.bioPlaceholder')}
                counter={formatCounter(values.bio, MAX_BIO_LENGTH)}
                multiline
                scrollEnabled={false}
            />
        </FormScreen>
    )
}
