import { isSearchMatch, type Member } from '@tapcrib/domain'
import { router } from 'expo-router'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, SectionList, StyleSheet } from 'react-native'
import { RadioRow } from '../../components/controls/RadioRow'
import { SearchField } from '../../components/controls/SearchField'
import { InlineHint } from '../../components/feedback/InlineHint'
import { Notice } from '../../components/feedback/Notice'
import { PageBlock } from '../../components/layout/PageBlock'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { HoldingSummary } from '../../components/members/HoldingSummary'
import { MemberAvatar } from '../../components/members/MemberAvatar'
import { DirectoryPlaceholder } from '../../components/sync/DirectoryPlaceholder'
import { useMembership } from '../../context/MemberContext'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useListHoldersQuery } from '../../store/endpoints/itemApi'

interface MemberPickerProps {
    /** The members with this home site are listed first. */
    readonly siteId: string
    readonly candidates: Member[]
    readonly selectedMemberId: string | undefined
    /** Scrolls with the rows. */
    readonly header?: ReactElement
    readonly onSelect: (member: Member) => void
}

export function MemberPicker({
    siteId,
    candidates,
    selectedMemberId,
    header,
    onSelect,
}: MemberPickerProps): ReactNode {
    const { t } = useTranslation()
    const { members, getSiteName } = useMembership()
    const { data: holdings } = useListHoldersQuery(undefined)
    const [search, setSearch] = useState('')

    const matches = candidates.filter(({ displayName }) =>
        isSearchMatch(displayName, search),
    )
    const siteMembers = matches.filter(
        ({ homeSiteId }) => homeSiteId === siteId,
    )
    const sections = [
        { title: getSiteName(siteId), data: siteMembers },
        {
            title: t(
                siteMembers.length > 0
                    ? 'assignment.otherMembers'
                    : 'assignment.members',
            ),
            data: matches.filter(({ homeSiteId }) => homeSiteId !== siteId),
        },
    ].filter(({ data }) => data.length > 0)

    function renderEmptyState(): ReactElement {
        if (members.length === 0) {
            return <DirectoryPlaceholder />
        }
        return candidates.length === 0 ? (
            <InviteLink />
        ) : (
            <InlineHint text={t('assignment.noMembers')} />
        )
    }

    return (
        <>
            {candidates.length > 1 && (
                <PageBlock style={styles.search}>
                    <SearchField
                        placeholder={t('assignment.searchMembers')}
                        value={search}
                        onChange={setSearch}
                    />
                </PageBlock>
            )}
            <SectionList
                sections={sections}
                stickySectionHeadersEnabled={false}
                keyboardShouldPersistTaps="handled"
                initialNumToRender={16}
                ListHeaderComponent={header}
                ListEmptyComponent={renderEmptyState()}
                renderSectionHeader={({ section }) => (
                    <SectionHeader title={section.title} />
                )}
                renderItem={({ item: member }) => (
                    <RadioRow
                        title={member.displayName}
                        subtitle={
                            holdings ? (
                                <HoldingSummary
                                    holding={holdings.find(
                                        ({ holderId }) =>
                                            holderId === member.id,
                                    )}
                                />
                            ) : (
                                ' '
                            )
                        }
                        leading={
                            <MemberAvatar
                                displayName={member.displayName}
                                isSelected={member.id === selectedMemberId}
                            />
                        }
                        isChecked={member.id === selectedMemberId}
                        onPress={() => {
                            Keyboard.dismiss()
                            onSelect(member)
                        }}
                    />
                )}
            />
        </>
    )
}

/** The only active member is an owner, so they may invite. */
function InviteLink(): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()

    return (
        <PageBlock style={styles.inviteLink}>
            <Notice
                tone="info"
                icon="account-plus-outline"
                title={t('firstSteps.inviteMembers.title')}
                text={t('firstSteps.inviteMembers.hint')}
                onPress={() => {
                    closeScreen()
                    router.push('/invites/new')
                }}
            />
        </PageBlock>
    )
}

const styles = StyleSheet.create({
    search: { paddingTop: 8, paddingBottom: 4 },
    inviteLink: { paddingTop: 8, paddingBottom: 16 },
})
