import { Stack, useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/constants/layout'
import { MAX_NAME_LENGTH } from '@/domain/schemas'
import { IconButton } from '@/modules/core/components/IconButton'
import { Screen } from '@/modules/core/components/Screen'
import { SearchField } from '@/modules/core/components/SearchField'
import { SegmentedControl } from '@/modules/core/components/SegmentedControl'
import { GhostList } from '../components/GhostList'
import { ConnectionList, HikerSearchResults } from '../components/HikerList'

const SEGMENTS = ['follows', 'followers', 'ghosts'] as const

export function PeopleScreen() {
    const { t } = useTranslation('people')
    const router = useRouter()
    const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('follows')
    const [searchText, setSearchText] = useState('')
    const trimmedText = searchText.trim()

    const headerRight = () => (
        <IconButton
            icon="account-edit-outline"
            label={t('editor.open')}
            onPress={() => router.navigate('/profile-editor')}
        />
    )

    function renderList() {
        if (trimmedText !== '') return <HikerSearchResults text={trimmedText} />
        return segment === 'ghosts' ? <GhostList /> : <ConnectionList key={segment} kind={segment} />
    }

    return (
        <Screen>
            <Stack.Screen options={{ title: t('title'), headerRight }} />
            <View style={styles.controls}>
                <SearchField
                    label={t('search.label')}
                    value={searchText}
                    onChangeText={setSearchText}
                    maxLength={MAX_NAME_LENGTH}
                />
                {trimmedText === '' && (
                    <SegmentedControl
                        label={t('title')}
                        options={SEGMENTS.map((value) => ({ value, label: t(`${value}.title`) }))}
                        value={segment}
                        onChange={setSegment}
                    />
                )}
            </View>
            {renderList()}
        </Screen>
    )
}

const styles = StyleSheet.create({
    controls: {
        width: '100%',
        maxWidth: sizes.maxContentWidth,
        alignSelf: 'center',
        gap: spacing.md,
        paddingHorizontal: sizes.gutter,
        paddingTop: spacing.xs,
        paddingBottom: spacing.md,
    },
})
