import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '@/constants/layout'
import { IconButton } from '@/modules/core/components/IconButton'
import { Text } from '@/modules/core/components/Text'
import { formatWeekdayDate } from '@/modules/core/formatting/dates'
import { joinDetails } from '@/modules/core/formatting/joinDetails'
import { useToday } from '@/modules/core/session/useToday'
import { useTheme } from '@/modules/core/theme/ThemeProvider'
import type { ViewerPhoto } from '../loadViewerPhotos'
import { ZoomablePhoto } from './ZoomablePhoto'

type Props = { photos: readonly ViewerPhoto[]; initialPhotoId: string | undefined }

export function PhotoPager({ photos, initialPhotoId }: Props) {
    const { t } = useTranslation('dayLogs')
    const { colors } = useTheme()
    const today = useToday()
    const insets = useSafeAreaInsets()
    const { width, height } = useWindowDimensions()
    const listRef = useRef<FlatList<ViewerPhoto>>(null)
    const initialIndex = Math.max(
        0,
        photos.findIndex((photo) => photo.id === initialPhotoId)
    )
    const [index, setIndex] = useState(initialIndex)
    const [isZoomed, setIsZoomed] = useState(false)
    const { date, campName } = photos[index] ?? {}
    const caption = joinDetails(date && formatWeekdayDate(date, today), campName)

    function showPhoto(nextIndex: number) {
        setIndex(nextIndex)
        listRef.current?.scrollToIndex({ index: nextIndex, animated: false })
    }

    return (
        <>
            <FlatList
                ref={listRef}
                data={photos}
                keyExtractor={(photo) => photo.id}
                horizontal
                pagingEnabled
                scrollEnabled={!isZoomed}
                showsHorizontalScrollIndicator={false}
                initialScrollIndex={initialIndex}
                initialNumToRender={1}
                windowSize={3}
                getItemLayout={(_, itemIndex) => ({ length: width, offset: width * itemIndex, index: itemIndex })}
                onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
                renderItem={({ item, index: itemIndex }) => (
                    <ZoomablePhoto
                        photo={item}
                        label={t('photos.open', { number: itemIndex + 1 })}
                        viewport={{ width, height }}
                        isZoomed={isZoomed}
                        onZoomChange={setIsZoomed}
                    />
                )}
            />
            {!isZoomed && (
                <View
                    style={[styles.bar, { backgroundColor: colors.scrim, paddingBottom: insets.bottom + spacing.sm }]}
                >
                    <IconButton
                        icon="chevron-left"
                        color="onHero"
                        label={t('viewer.previous')}
                        disabled={index <= 0}
                        onPress={() => showPhoto(index - 1)}
                    />
                    <View aria-live="polite" style={styles.labels}>
                        {caption ? (
                            <Text variant="bodyMedium" color="onHero" align="center" numberOfLines={2}>
                                {caption}
                            </Text>
                        ) : null}
                        <Text variant="caption" color="onHeroSecondary" align="center" isTabular>
                            {t('viewer.position', { number: index + 1, total: photos.length })}
                        </Text>
                    </View>
                    <IconButton
                        icon="chevron-right"
                        color="onHero"
                        label={t('viewer.next')}
                        disabled={index >= photos.length - 1}
                        onPress={() => showPhoto(index + 1)}
                    />
                </View>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        bottom: 0,
        left: 0,
        right: 0,
        flexDirection: 'row',
        alignItems: 'center',
        padding: spacing.sm,
    },
    labels: { flex: 1 },
})
