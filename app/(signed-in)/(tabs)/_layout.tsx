import { Tabs } from 'expo-router/js-tabs'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/modules/core/components/Icon'
import { ScreenErrorFallback } from '@/modules/core/navigation/ScreenErrorFallback'
import { useTabScreenOptions } from '@/modules/core/navigation/screenOptions'

const TABS = [
    { name: 'index', icon: 'hiking' },
    { name: 'map', icon: 'map-outline' },
    { name: 'tramily', icon: 'campfire' },
    { name: 'resume', icon: 'medal-outline' },
    { name: 'settings', icon: 'cog-outline' },
] as const

export default function TabsLayout() {
    const { t } = useTranslation('navigation')
    const screenOptions = useTabScreenOptions()
    return (
        <Tabs screenOptions={screenOptions} unstable_screenErrorBoundary={ScreenErrorFallback}>
            {TABS.map(({ name, icon }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    options={{
                        title: t(`tabs.${name}`),
                        tabBarIcon: ({ focused }) => (
                            <Icon name={icon} size={26} color={focused ? 'accent' : 'textSecondary'} />
                        ),
                    }}
                />
            ))}
        </Tabs>
    )
}
