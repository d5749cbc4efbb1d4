import { zodResolver } from '@hookform/resolvers/zod'
import { router, useLocalSearchParams } from 'expo-router'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { hasErrorCode } from '@/data/api/errors'
import { type SignInValues, signInSchema } from '@/domain/accountSchemas'
import { Button } from '@/modules/core/components/Button'
import { FormPasswordField } from '@/modules/core/components/FormPasswordField'
import { FormScreen } from '@/modules/core/components/FormScreen'
import { FormTextField } from '@/modules/core/components/FormTextField'
import { Notice } from '@/modules/core/components/Notice'
import { describeError } from '@/modules/core/formatting/describeError'
import { useAccountManager, useAccountState } from '@/modules/core/session/useAccountManager'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { AuthBanner } from '../components/AuthBanner'
import { ConnectNotice } from '../components/ConnectNotice'
import { emailInputProps } from '../components/emailInputProps'

export function SignInScreen() {
    const { t } = useTranslation('auth')
    const accountManager = useAccountManager()
    const state = useAccountState()
    const { reason, email: previousEmail } = state.status === 'signedOut' ? state : {}
    const { email = reason === 'accountDeleted' ? '' : (previousEmail ?? '') } = useLocalSearchParams<{
        email?: string
    }>()
    const isOnline = useIsOnline()
    const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm<SignInValues>({
        resolver: zodResolver(signInSchema),
        defaultValues: { email, password: '' },
    })

    const submit = handleSubmit(async (values) => {
        try {
            await accountManager.signIn(values)
        } catch (error) {
            const isRefused = hasErrorCode(error, 'invalid_credentials', 'validation_failed')
            setError('root', { message: isRefused ? t('signIn.invalidCredentials') : describeError(error) })
        }
    })

    return (
        <FormScreen
            title={t('signIn.title')}
            error={formState.errors.root?.message}
            primaryAction={{
                label: t('signIn.submit'),
                onPress: submit,
                isLoading: formState.isSubmitting,
                disabled: !isOnline,
            }}
        >
            {reason && reason !== 'signedOut' ? (
                <Notice message={t(`signIn.${reason}`)} />
            ) : (
                <AuthBanner headline={t('signIn.headline')} />
            )}
            {!isOnline && <ConnectNotice />}
            <FormTextField
                {...emailInputProps}
                control={control}
                name="email"
                label={t('fields.email')}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('password')}
            />
            <FormPasswordField
                control={control}
                name="password"
                label={t('fields.password')}
                autoComplete="current-password"
                returnKeyType="go"
                onSubmitEditing={isOnline && !formState.isSubmitting ? () => submit() : undefined}
            />
            <Button
                variant="plain"
                isCompact
                label={t('signIn.forgotPassword')}
                onPress={() => router.navigate({ pathname: '/forgot-password', params: { email: getValues('email') } })}
            />
        </FormScreen>
    )
}
