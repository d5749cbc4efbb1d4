import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/constants/layout'
import { Button } from '@/modules/core/components/Button'
import { openHike, openSearch } from '../routes'

export function HistoryLinks({ hikeId }: { hikeId: string }) {
    const { t } = useTranslation('hikes')
    const links = [
        { label: t('detail.calendar'), icon: 'calendar-month-outline', onPress: () => openHike(hikeId, 'calendar') },
        { label: t('detail.photos'), icon: 'image-multiple-outline', onPress: () => openHike(hikeId, 'photos') },
        { label: t('detail.search'), icon: 'magnify', onPress: () => openSearch(hikeId) },
    ] as const

    return (
        <View style={styles.links}>
            {links.map((link) => (
                <Button key={link.icon} variant="surface" isCompact style={styles.link} {...link} />
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    link: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: 6 },
})
