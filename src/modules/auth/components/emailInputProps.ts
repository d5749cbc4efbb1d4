import type { TextInputProps } from 'react-native'

export const emailInputProps = {
    inputMode: 'email',
    autoComplete: 'email',
    // iOS pairs a saved password with the field whose content type is "username".
    textContentType: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
} as const satisfies TextInputProps
