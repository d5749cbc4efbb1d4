import { StyleSheet, Switch, View } from 'react-native'
import { playHaptic } from '../haptics'
import { useTheme } from '../theme/ThemeProvider'
import type { IconName } from './Icon'
import { Row } from './Row'

type Props = {
    title: string
    subtitle?: string
    icon?: IconName
    value: boolean
    onChange: (value: boolean) => void
    disabled?: boolean
}

/** The whole row is the control; the native switch only displays its state. */
export function SwitchRow({ value, onChange, ...props }: Props) {
    const { colors } = useTheme()
    return (
        <Row
            {...props}
            role="switch"
            aria-checked={value}
            onPress={() => {
                playHaptic('selection')
                onChange(!value)
            }}
            trailing={
                <View aria-hidden style={styles.indicator}>
                    <Switch
                        value={value}
                        trackColor={{ false: colors.outline, true: colors.accent }}
                        thumbColor={colors.onHero}
                    />
                </View>
            }
        />
    )
}

const styles = StyleSheet.create({
    indicator: { pointerEvents: 'none' },
})
