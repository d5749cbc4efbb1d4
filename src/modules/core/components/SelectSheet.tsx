import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/constants/layout'
import { playHaptic } from '../haptics'
import { EmptyState } from './EmptyState'
import { Group } from './Group'
import { Icon } from './Icon'
import { Row } from './Row'
import { SearchField } from './SearchField'
import { Sheet } from './Sheet'
import { filterOptions, type SelectOption } from './selectOptions'

type ListProps<Value> = {
    options: readonly SelectOption<Value>[]
    value: Value | null
    onSelect: (value: Value) => void
    onClose: () => void
    searchLabel?: string
    footer?: string
    /** Builds a last option from the typed text, for a value that is not in `options`. */
    createOption?: (query: string) => SelectOption<Value>
}

type Props<Value> = ListProps<Value> & { title: string; isOpen: boolean }

/** A searchable single choice, for more than five options. Selecting closes it. */
export function SelectSheet<Value extends string>({ title, isOpen, ...props }: Props<Value>) {
    return (
        <Sheet title={title} isOpen={isOpen} onClose={props.onClose} isFullHeight>
            <OptionList {...props} />
        </Sheet>
    )
}

function OptionList<Value extends string>(props: ListProps<Value>) {
    const { options, value, onSelect, onClose, searchLabel, footer, createOption } = props
    const { t } = useTranslation()
    const [query, setQuery] = useState('')
    const matches = filterOptions(options, query, createOption)

    function selectOption(option: SelectOption<Value>) {
        playHaptic('selection')
        onClose()
        onSelect(option.value)
    }

    return (
        <>
            <View style={styles.search}>
                <SearchField
                    label={searchLabel ?? t('actions.search')}
                    value={query}
                    onChangeText={setQuery}
                    autoCapitalize={createOption ? 'words' : 'none'}
                />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
                {matches.length === 0 && <EmptyState icon="magnify" title={t('noMatches', { query })} />}
                <Group footer={footer}>
                    {matches.map((option) => (
                        <Row
                            key={option.value}
                            role="radio"
                            aria-checked={option.value === value}
                            title={option.label}
                            subtitle={option.description}
                            trailing={option.value === value && <Icon name="check" color="accent" />}
                            onPress={() => selectOption(option)}
                        />
                    ))}
                </Group>
            </ScrollView>
        </>
    )
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
    list: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.xl },
})
