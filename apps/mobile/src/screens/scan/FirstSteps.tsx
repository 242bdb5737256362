import { hasPermission } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LinkRow } from '../../components/layout/IconRow'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { useMembership } from '../../context/MemberContext'
import { useIsCacheIncomplete } from '../../hooks/useIsCacheIncomplete'
import { useCountItemsQuery } from '../../store/endpoints/itemApi'
import { sumItemCounts } from '../../utils/sumItemCounts'

/** Links to what a new organisation still lacks. */
export function FirstSteps(): ReactNode {
    const { t } = useTranslation()
    const { member, members } = useMembership()
    const { data: counts } = useCountItemsQuery({})
    const isCacheIncomplete = useIsCacheIncomplete()
    const needsItems =
        hasPermission(member, 'createItems') &&
        counts !== undefined &&
        sumItemCounts(counts) === 0
    const needsMembers = members.length === 1

    if (isCacheIncomplete || !(needsItems || needsMembers)) {
        return null
    }
    return (
        <View>
            <SectionHeader title={t('firstSteps.title')} />
            {needsItems && (
                <LinkRow
                    icon="import"
                    title={t('firstSteps.importItems.title')}
                    subtitle={t('firstSteps.importItems.hint')}
                    href="/import"
                />
            )}
            {needsMembers && (
                <LinkRow
                    icon="account-plus-outline"
                    title={t('firstSteps.inviteMembers.title')}
                    subtitle={t('firstSteps.inviteMembers.hint')}
                    href="/invites/new"
                />
            )}
        </View>
    )
}
