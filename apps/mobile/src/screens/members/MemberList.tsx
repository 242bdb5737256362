import { isSearchMatch, type Member } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet } from 'react-native'
import { SearchField } from '../../components/controls/SearchField'
import { NoMatchesState } from '../../components/feedback/NoMatchesState'
import { PageBlock } from '../../components/layout/PageBlock'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { MemberRow } from '../../components/members/MemberRow'
import { DirectoryPlaceholder } from '../../components/sync/DirectoryPlaceholder'
import { useMembership } from '../../context/MemberContext'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useListHoldersQuery } from '../../store/endpoints/itemApi'
import { joinParts } from '../../utils/joinParts'

/** Lists the active members, and the removed ones who still hold items. */
export function MemberList(): ReactNode {
    const { t } = useTranslation()
    const { members, getSiteName } = useMembership()
    const pullToRefresh = usePullToRefresh()
    const { data: holdings = [] } = useListHoldersQuery(undefined)
    const [search, setSearch] = useState('')

    if (members.length === 0) {
        return <DirectoryPlaceholder />
    }

    function buildSearchText(member: Member): string {
        return joinParts([
            member.displayName,
            member.email,
            t(`common.roles.${member.role}`),
            getSiteName(member.homeSiteId),
        ])
    }

    const holdingByMemberId = new Map(
        holdings.map((holding) => [holding.holderId, holding]),
    )
    const matches = members.filter((member) =>
        isSearchMatch(buildSearchText(member), search),
    )
    const sections = [
        { key: 'active', data: matches.filter(({ active }) => active) },
        {
            key: 'removed',
            data: matches.filter(
                ({ id, active }) => !active && holdingByMemberId.has(id),
            ),
        },
    ].filter(({ data }) => data.length > 0)

    return (
        <SectionList
            {...pullToRefresh}
            sections={sections}
            stickySectionHeadersEnabled={false}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            initialNumToRender={16}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                <PageBlock style={styles.search}>
                    <SearchField
                        placeholder={t('members.search')}
                        value={search}
                        onChange={setSearch}
                    />
                </PageBlock>
            }
            ListEmptyComponent={
                <NoMatchesState
                    title={t('members.noMatches')}
                    hint={t('members.noMatchesHint')}
                    onSearchChange={setSearch}
                />
            }
            renderSectionHeader={({ section }) =>
                section.key === 'removed' ? (
                    <SectionHeader title={t('members.removedHolders')} />
                ) : null
            }
            renderItem={({ item: member }) => (
                <MemberRow
                    member={member}
                    holding={holdingByMemberId.get(member.id)}
                />
            )}
        />
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: 16 },
    search: { paddingTop: 4, paddingBottom: 8 },
})
