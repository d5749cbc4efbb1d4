import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { radii, sizes, spacing } from '@/constants/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Input, type InputProps } from './Input'

type Props = InputProps & { label: string; value: string; onChangeText: (value: string) => void }

export function SearchField({ label, value, onChangeText, ...props }: Props) {
    const { t } = useTranslation()
    const { colors } = useTheme()
    return (
        <View style={[styles.field, { backgroundColor: colors.fill }]}>
            <Icon name="magnify" color="textSecondary" />
            <Input
                role="searchbox"
                aria-label={label}
                placeholder={label}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                style={styles.input}
                {...props}
            />
            {value !== '' && (
                <IconButton
                    icon="close"
                    color="textSecondary"
                    label={t('actions.clearSearch')}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    field: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, borderRadius: radii.md },
    input: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
})
