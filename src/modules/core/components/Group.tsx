import { Children, isValidElement, type PropsWithChildren } from 'react'
import { View } from 'react-native'
import { GroupItem } from './GroupItem'
import { GroupFooter, GroupTitle } from './GroupLabels'

type Props = PropsWithChildren<{ title?: string; footer?: string }>

/** A short group in which each direct child is one row. A virtualized list uses GroupItem instead. */
export function Group({ title, footer, children }: Props) {
    const rows = Children.toArray(children).filter(isValidElement)
    return (
        <View>
            {title ? <GroupTitle>{title}</GroupTitle> : null}
            {rows.map((row, index) => (
                <GroupItem key={row.key} index={index} count={rows.length}>
                    {row}
                </GroupItem>
            ))}
            {footer ? <GroupFooter>{footer}</GroupFooter> : null}
        </View>
    )
}
