import { type ComponentProps, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormTextField } from './FormTextField'
import { IconButton } from './IconButton'

type Props<Values extends FieldValues, Output> = ComponentProps<typeof FormTextField<Values, Output>> & {
    autoComplete: 'current-password' | 'new-password'
}

export function FormPasswordField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
    const { t } = useTranslation('auth')
    const [isVisible, setIsVisible] = useState(false)
    return (
        <FormTextField
            secureTextEntry={!isVisible}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={
                <IconButton
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    color="textSecondary"
                    label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...props}
        />
    )
}
