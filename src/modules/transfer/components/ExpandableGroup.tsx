import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Group } from '@/modules/core/components/Group'
import { Row } from '@/modules/core/components/Row'

const INITIAL_ITEM_COUNT = 5
const PAGE_SIZE = 25

type Props<Item> = {
    title: string
    items: readonly Item[]
    /** Must return a row with a `key`. */
    renderItem: (item: Item, index: number) => ReactElement
    lastRow?: ReactElement
}

/** Shows the first few of up to 10,000 `items`, and more on request. Renders nothing without items. */
export function ExpandableGroup<Item>({ title, items, renderItem, lastRow }: Props<Item>) {
    const { t } = useTranslation('transfer')
    const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT)
    const hiddenCount = items.length - visibleCount
    if (items.length === 0) return null
    return (
        <Group title={title}>
            {items.slice(0, visibleCount).map(renderItem)}
            {hiddenCount > 0 && (
                <Row
                    title={t('showMore', { count: hiddenCount })}
                    titleColor="accent"
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
            {lastRow}
        </Group>
    )
}
