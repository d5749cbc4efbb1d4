import { Stack, useLocalSearchParams, useRouter } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { palettes } from '@/constants/colors'
import { radii, spacing } from '@/constants/layout'
import { IconButton } from '@/modules/core/components/IconButton'
import { Text } from '@/modules/core/components/Text'
import { useEditorSource } from '@/modules/core/editing/useEditorSource'
import { describeError } from '@/modules/core/formatting/describeError'
import { PhotoPager } from '../components/PhotoPager'
import { loadViewerPhotos, type ViewerParams } from '../loadViewerPhotos'

/** Dark in both themes. The photos are read once, so that a sync cannot move the page being viewed. */
export function PhotoViewerScreen() {
    const { t } = useTranslation(['dayLogs', 'common'])
    const router = useRouter()
    const insets = useSafeAreaInsets()
    const params = useLocalSearchParams<ViewerParams>()
    const query = useEditorSource(['viewerPhotos', params], (database) => loadViewerPhotos(database, params))

    function renderContent() {
        if (query.isPending) return <ActivityIndicator aria-label={t('common:loading')} color={palettes.dark.text} />
        if (query.data?.length) return <PhotoPager photos={query.data} initialPhotoId={params.photoId} />
        return (
            <Text color="onHero" align="center" style={styles.message}>
                {query.error ? describeError(query.error) : t('viewer.empty')}
            </Text>
        )
    }

    return (
        <GestureHandlerRootView style={styles.screen}>
            <Stack.Screen options={{ title: t('viewer.title') }} />
            <StatusBar style="light" />
            {renderContent()}
            <View style={[styles.close, { top: insets.top + spacing.sm, left: insets.left + spacing.sm }]}>
                <IconButton icon="close" color="onHero" label={t('common:actions.close')} onPress={router.back} />
            </View>
        </GestureHandlerRootView>
    )
}

const styles = StyleSheet.create({
    screen: { flex: 1, justifyContent: 'center', backgroundColor: palettes.dark.background },
    message: { padding: spacing.xxl },
    close: { position: 'absolute', borderRadius: radii.full, backgroundColor: palettes.dark.scrim },
})
