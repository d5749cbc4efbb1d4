import { zodResolver } from '@hookform/resolvers/zod'
import { router, useLocalSearchParams } from 'expo-router'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { signInSchema } from '@/domain/accountSchemas'
import { Button } from '@/modules/core/components/Button'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { FormScreen } from '@/modules/core/components/FormScreen'
import { FormTextField } from '@/modules/core/components/FormTextField'
import { Notice } from '@/modules/core/components/Notice'
import { ScrollScreen } from '@/modules/core/components/ScrollScreen'
import { describeError } from '@/modules/core/formatting/describeError'
import { useAccountManager } from '@/modules/core/session/useAccountManager'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { emailInputProps } from '../components/emailInputProps'

const resetRequestSchema = signInSchema.pick({ email: true })

export function ForgotPasswordScreen() {
    const { t } = useTranslation('auth')
    const { email = '' } = useLocalSearchParams<{ email?: string }>()
    const accountManager = useAccountManager()
    const isOnline = useIsOnline()
    const { control, formState, getValues, handleSubmit, setError } = useForm({
        resolver: zodResolver(resetRequestSchema),
        defaultValues: { email },
    })

    const submit = handleSubmit((values) =>
        accountManager
            .requestPasswordReset(values.email)
            .catch((error) => setError('root', { message: describeError(error) }))
    )

    if (formState.isSubmitSuccessful) {
        return (
            <ScrollScreen
                title={t('forgotPassword.title')}
                footer={
                    <Button label={t('forgotPassword.backToSignIn')} onPress={() => router.dismissTo('/sign-in')} />
                }
            >
                <EmptyState
                    icon="email-check-outline"
                    title={t('forgotPassword.sentTitle')}
                    message={t('forgotPassword.sentMessage', { email: getValues('email').trim() })}
                />
            </ScrollScreen>
        )
    }

    return (
        <FormScreen
            title={t('forgotPassword.title')}
            error={formState.errors.root?.message}
            primaryAction={{
                label: t('forgotPassword.submit'),
                onPress: submit,
                isLoading: formState.isSubmitting,
                disabled: !isOnline,
            }}
        >
            {!isOnline && <Notice tone="pending" icon="cloud-off-outline" message={t('forgotPassword.offline')} />}
            <FormTextField
                {...emailInputProps}
                control={control}
                name="email"
                label={t('fields.email')}
                hint={t('forgotPassword.introduction')}
                returnKeyType="send"
                onSubmitEditing={isOnline && !formState.isSubmitting ? () => submit() : undefined}
            />
        </FormScreen>
    )
}
