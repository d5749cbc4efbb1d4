import { useTranslation } from 'react-i18next'
import { Group } from '@/modules/core/components/Group'
import { GroupFooter } from '@/modules/core/components/GroupLabels'
import { Icon } from '@/modules/core/components/Icon'
import { QueryState } from '@/modules/core/components/QueryState'
import { Row } from '@/modules/core/components/Row'
import { SkeletonRows } from '@/modules/core/components/Skeleton'
import { usePublicPageUrl } from '@/modules/core/hooks/usePublicPageUrl'
import { useIsOnline } from '@/modules/core/session/useIsOnline'
import { usePrivacy } from '@/modules/core/session/usePrivacy'
import { useOpenUrl } from '../hooks/useOpenUrl'
import { useShareLinks } from '../hooks/useShareLinks'
import { ConnectionNotice } from './ConnectionNotice'

/** Lists the web pages on which other people see this hiker, and opens them in the browser. */
export function ViewerPages() {
    const { t } = useTranslation('settings')
    const isOnline = useIsOnline()
    const isPublic = usePrivacy().profileVisibility === 'public'
    const publicPageUrl = usePublicPageUrl()
    const shareLinksQuery = useShareLinks()
    const openUrl = useOpenUrl()

    function getLinkProps(url: string) {
        return {
            role: 'link' as const,
            disabled: !isOnline,
            trailing: <Icon name="open-in-new" size={18} color="outline" />,
            onPress: () => openUrl(url),
        }
    }

    return (
        <>
            <ConnectionNotice />
            <Group>
                <Row
                    icon={isPublic ? 'earth' : 'lock-outline'}
                    title={t('preview.publicPage')}
                    subtitle={t(isPublic ? 'preview.publicDescription' : 'preview.privateDescription')}
                    {...(isPublic && getLinkProps(publicPageUrl))}
                />
            </Group>
            <QueryState query={shareLinksQuery} skeleton={<SkeletonRows count={1} />} isInline>
                {(shareLinks) => {
                    const activeLinks = shareLinks.filter((link) => !link.isExpired)
                    if (activeLinks.length === 0) return <GroupFooter>{t('preview.noLinks')}</GroupFooter>
                    return (
                        <Group title={t('preview.links')}>
                            {activeLinks.map((link) => (
                                <Row
                                    key={link.id}
                                    icon="link-variant"
                                    title={link.label}
                                    subtitle={t(
                                        `shareLinks.${link.includesJournal ? 'withJournal' : 'withoutJournal'}`
                                    )}
                                    {...getLinkProps(link.url)}
                                />
                            ))}
                        </Group>
                    )
                }}
            </QueryState>
        </>
    )
}
