import { hasPermission, type ItemFilter } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/feedback/Notice'
import { PageBlock } from '../../components/layout/PageBlock'
import { useMembership } from '../../context/MemberContext'

/** Leads an admin from the "No tag" filter to tagging those items. */
export function TaggingLink({
    siteId,
    category,
}: Readonly<Pick<ItemFilter, 'siteId' | 'category'>>): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()

    return (
        hasPermission(member, 'manageTags') && (
            <PageBlock>
                <Notice
                    tone="info"
                    icon="nfc-tap"
                    title={t('inventory.startTagging')}
                    onPress={() => {
                        router.navigate({
                            pathname: '/tagging',
                            params: { siteId, category },
                        })
                    }}
                />
            </PageBlock>
        )
    )
}
