import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/constants/layout'
import { Ridges } from '@/modules/core/components/Ridges'
import { Text } from '@/modules/core/components/Text'
import { useTheme } from '@/modules/core/theme/ThemeProvider'

export function AuthBanner({ headline }: { headline: string }) {
    const { colors } = useTheme()
    return (
        <View style={[styles.banner, { backgroundColor: colors.hero }]}>
            <Ridges height={76} />
            <Text variant="title" color="onHero">
                {headline}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    banner: { padding: spacing.xl, paddingBottom: 52, borderRadius: radii.lg, overflow: 'hidden' },
})
