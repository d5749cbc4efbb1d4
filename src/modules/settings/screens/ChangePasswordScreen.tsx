import { zodResolver } from '@hookform/resolvers/zod'
import { router } from 'expo-router'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { unwrapResponse } from '@/data/api/client'
import { hasErrorCode } from '@/data/api/errors'
import { MIN_PASSWORD_LENGTH, newPasswordSchema, signInSchema } from '@/domain/accountSchemas'
import { Button } from '@/modules/core/components/Button'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { FormPasswordField } from '@/modules/core/components/FormPasswordField'
import { FormScreen } from '@/modules/core/components/FormScreen'
import { ScrollScreen } from '@/modules/core/components/ScrollScreen'
import { describeError } from '@/modules/core/formatting/describeError'
import { playHaptic } from '@/modules/core/haptics'
import { useAccount } from '@/modules/core/session/useAccount'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { ConnectionNotice } from '../components/ConnectionNotice'

const passwordChangeSchema = z.object({ currentPassword: signInSchema.shape.password, newPassword: newPasswordSchema })

export function ChangePasswordScreen() {
    const { t } = useTranslation(['settings', 'common'])
    const { api } = useAccount()
    const isOnline = useIsOnline()
    const { control, formState, handleSubmit, setError, setFocus } = useForm({
        resolver: zodResolver(passwordChangeSchema),
        defaultValues: { currentPassword: '', newPassword: '' },
    })

    const submit = handleSubmit(async (body) => {
        try {
            await unwrapResponse(api.PUT('/account/password', { body }))
            playHaptic('success')
        } catch (error) {
            if (hasErrorCode(error, 'wrong_password')) {
                setError('currentPassword', { message: t('changePassword.wrongPassword') }, { shouldFocus: true })
            } else {
                setError('root', { message: describeError(error) })
            }
        }
    })

    if (formState.isSubmitSuccessful) {
        return (
            <ScrollScreen
                title={t('changePassword.title')}
                footer={<Button label={t('common:actions.done')} onPress={router.back} />}
            >
                <EmptyState
                    icon="shield-check-outline"
                    title={t('changePassword.doneTitle')}
                    message={t('changePassword.doneMessage')}
                />
            </ScrollScreen>
        )
    }

    return (
        <FormScreen
            title={t('changePassword.title')}
            error={formState.errors.root?.message}
            primaryAction={{
                label: t('changePassword.title'),
                onPress: submit,
                isLoading: formState.isSubmitting,
                disabled: !isOnline,
            }}
        >
            <ConnectionNotice />
            <FormPasswordField
                control={control}
                name="currentPassword"
                label={t('changePassword.current')}
                autoComplete="current-password"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('newPassword')}
            />
            <FormPasswordField
                control={control}
                name="newPassword"
                label={t('changePassword.new')}
                hint={t('changePassword.newHint', { count: MIN_PASSWORD_LENGTH })}
                autoComplete="new-password"
                returnKeyType="done"
            />
        </FormScreen>
    )
}
