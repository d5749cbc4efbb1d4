import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { radii, sizes, spacing } from '@/constants/layout'
import type { HikePhoto } from '@/db/queries/history'
import { EmptyState } from '@/modules/core/components/EmptyState'
import { PhotoImage } from '@/modules/core/components/PhotoImage'
import { Text } from '@/modules/core/components/Text'
import { Touchable } from '@/modules/core/components/Touchable'
import { formatDate } from '@/modules/core/formatting/dates'
import { useContentStyle } from '@/modules/core/hooks/useContentStyle'
import { useSyncRefreshControl } from '@/modules/core/hooks/useSyncRefreshControl'
import { useToday } from '@/modules/core/session/useToday'
import { useTheme } from '@/modules/core/theme/ThemeProvider'

const COLUMN_COUNT = 3

type Props = { hikeId: string; photos: readonly HikePhoto[]; onEndReached: () => void }

export function PhotoGrid({ hikeId, photos, onEndReached }: Props) {
    const { t } = useTranslation('history')
    const { colors } = useTheme()
    const router = useRouter()
    const today = useToday()
    const contentStyle = useContentStyle()
    const refreshControl = useSyncRefreshControl()

    return (
        <FlatList
            data={photos}
            keyExtractor={(photo) => photo.id}
            numColumns={COLUMN_COUNT}
            initialNumToRender={7}
            windowSize={5}
            onEndReached={onEndReached}
            refreshControl={refreshControl}
            contentContainerStyle={[contentStyle, styles.content]}
            ListEmptyComponent={
                <EmptyState
                    icon="image-multiple-outline"
                    title={t('photos.emptyTitle')}
                    message={t('photos.emptyMessage')}
                    action={{
                        label: t('photos.emptyAction'),
                        onPress: () => router.navigate(`/hikes/${hikeId}/calendar`),
                    }}
                />
            }
            renderItem={({ item, index }) => (
                <Touchable
                    aria-label={t('photos.label', { date: formatDate(item.date, today) })}
                    onPress={() => router.navigate({ pathname: '/photo-viewer', params: { hikeId, photoId: item.id } })}
                    style={styles.cell}
                >
                    <PhotoImage photo={item} style={styles.image} />
                    {item.date !== photos[index - 1]?.date && (
                        <View style={[styles.date, { backgroundColor: colors.surface }]}>
                            <Text variant="captionStrong" maxFontSizeMultiplier={1.2} numberOfLines={1}>
                                {formatDate(item.date, item.date)}
                            </Text>
                        </View>
                    )}
                </Touchable>
            )}
        />
    )
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: sizes.gutter - spacing.xxs },
    cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xxs },
    image: { aspectRatio: 1, borderRadius: radii.sm },
    date: {
        position: 'absolute',
        top: spacing.sm,
        left: spacing.sm,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xxs,
        borderRadius: radii.full,
    },
})
