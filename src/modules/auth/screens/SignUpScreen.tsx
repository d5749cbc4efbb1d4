import { zodResolver } from '@hookform/resolvers/zod'
import { router } from 'expo-router'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { hasErrorCode } from '@/data/api/errors'
import { MIN_PASSWORD_LENGTH, type SignUpValues, signUpSchema } from '@/domain/accountSchemas'
import { Button } from '@/modules/core/components/Button'
import { FormPasswordField } from '@/modules/core/components/FormPasswordField'
import { FormScreen } from '@/modules/core/components/FormScreen'
import { FormTextField } from '@/modules/core/components/FormTextField'
import { Notice } from '@/modules/core/components/Notice'
import { describeError } from '@/modules/core/formatting/describeError'
import { useAccountManager } from '@/modules/core/session/useAccountManager'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { AuthBanner } from '../components/AuthBanner'
import { ConnectNotice } from '../components/ConnectNotice'
import { emailInputProps } from '../components/emailInputProps'

export function SignUpScreen() {
    const { t } = useTranslation('auth')
    const accountManager = useAccountManager()
    const isOnline = useIsOnline()
    const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm<SignUpValues>({
        resolver: zodResolver(signUpSchema),
        defaultValues: { trailName: '', email: '', password: '' },
    })

    const submit = handleSubmit(async (values) => {
        try {
            await accountManager.signUp(values)
        } catch (error) {
            if (hasErrorCode(error, 'trail_name_taken')) {
                setError('trailName', { message: t('signUp.trailNameTaken') }, { shouldFocus: true })
            } else if (hasErrorCode(error, 'email_taken')) {
                setError('email', { type: 'taken', message: t('signUp.emailTaken') }, { shouldFocus: true })
            } else if (hasErrorCode(error, 'validation_failed') && error.fields?.email) {
                setError('email', { message: 'emailInvalid' }, { shouldFocus: true })
            } else {
                setError('root', { message: describeError(error) })
            }
        }
    })

    return (
        <FormScreen
            title={t('signUp.title')}
            error={formState.errors.root?.message}
            primaryAction={{
                label: t('signUp.submit'),
                onPress: submit,
                isLoading: formState.isSubmitting,
                disabled: !isOnline,
            }}
        >
            {isOnline ? <AuthBanner headline={t('signUp.headline')} /> : <ConnectNotice />}
            <FormTextField
                control={control}
                name="trailName"
                label={t('fields.trailName')}
                hint={t('fields.trailNameHint')}
                autoComplete="off"
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('email')}
            />
            <FormTextField
                {...emailInputProps}
                control={control}
                name="email"
                label={t('fields.email')}
                hint={t('fields.emailHint')}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('password')}
            />
            {formState.errors.email?.type === 'taken' && (
                <Button
                    variant="secondary"
                    label={t('signUp.signInInstead')}
                    onPress={() => router.replace({ pathname: '/sign-in', params: { email: getValues('email') } })}
                />
            )}
            <FormPasswordField
                control={control}
                name="password"
                label={t('fields.password')}
                hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
                autoComplete="new-password"
                returnKeyType="go"
                onSubmitEditing={isOnline && !formState.isSubmitting ? () => submit() : undefined}
            />
            <Notice tone="accent" icon="lock-outline" message={t('signUp.privacy')} />
        </FormScreen>
    )
}
