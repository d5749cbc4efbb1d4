import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { spacing } from '@/constants/layout'
import { Text } from '@/modules/core/components/Text'
import { useTheme } from '@/modules/core/theme/ThemeProvider'

export function Wordmark() {
    const { t } = useTranslation('auth')
    const { colors } = useTheme()
    return (
        <View style={styles.wordmark}>
            <Svg width={18} height={30} viewBox="0 0 348 584" fill={colors.accent}>
                <Rect x={0} y={266} width={158} height={318} rx={26} />
                <Rect x={190} y={0} width={158} height={318} rx={26} />
            </Svg>
            <Text variant="title">{t('welcome.appName')}</Text>
        </View>
    )
}

const styles = StyleSheet.create({
    wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
})
