import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Group } from './Group'
import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { Row } from './Row'
import { Sheet } from './Sheet'

export type MenuItem = {
    label: string
    icon: IconName
    onPress: () => void
    description?: string
    isDestructive?: boolean
    disabled?: boolean
}

type Props = { title: string; items: readonly MenuItem[]; label?: string }

/** A "more" button that opens its actions in a sheet, within thumb reach. */
export function OverflowMenu({ title, items, label }: Props) {
    const { t } = useTranslation()
    const [isOpen, setIsOpen] = useState(false)
    return (
        <>
            <IconButton icon="dots-horizontal" label={label ?? t('actions.more')} onPress={() => setIsOpen(true)} />
            <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <Group>
                    {items.map((item) => (
                        <Row
                            key={item.label}
                            title={item.label}
                            subtitle={item.description}
                            titleColor={item.isDestructive ? 'danger' : 'text'}
                            leading={<Icon name={item.icon} color={item.isDestructive ? 'danger' : 'accent'} />}
                            disabled={item.disabled}
                            onPress={() => {
                                setIsOpen(false)
                                item.onPress()
                            }}
                        />
                    ))}
                </Group>
            </Sheet>
        </>
    )
}
