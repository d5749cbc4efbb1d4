import { StyleSheet } from 'react-native'
import { spacing } from '@/constants/layout'
import { Hero } from '@/modules/core/components/Hero'
import { Text } from '@/modules/core/components/Text'

export function AuthBanner({ headline }: { headline: string }) {
    return (
        <Hero style={styles.banner}>
            <Text variant="title" color="onHero">
                {headline}
            </Text>
        </Hero>
    )
}

const styles = StyleSheet.create({
    banner: { paddingBottom: spacing.xxxl + spacing.lg },
})
