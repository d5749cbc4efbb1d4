import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { Button, type ButtonProps } from './Button'
import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'
import type { Tone } from './tones'

type Props = { icon: IconName; title: string; message?: string; action?: ButtonProps; tone?: Tone }

export function EmptyState({ icon, title, message, action, tone }: Props) {
    return (
        <View style={styles.container}>
            <IconTile name={icon} tone={tone} size={72} />
            <View style={styles.text}>
                <Text variant="headline" role="heading" align="center">
                    {title}
                </Text>
                {message ? (
                    <Text variant="callout" color="textSecondary" align="center">
                        {message}
                    </Text>
                ) : null}
            </View>
            {action && <Button style={styles.action} {...action} />}
        </View>
    )
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.xxl,
        paddingVertical: spacing.xxxl,
    },
    text: { maxWidth: 320, width: '100%', gap: 6 },
    action: { minWidth: 160, marginTop: spacing.xs },
})
