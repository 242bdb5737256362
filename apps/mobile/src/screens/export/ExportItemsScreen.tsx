import { ITEM_STATUSES, type ItemCounts } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Divider } from 'react-native-paper'
import { AppText } from '../../components/AppText'
import { ActionButton } from '../../components/controls/ActionButton'
import { buildItemColumns } from '../../components/export/columns'
import { ExportDialog } from '../../components/export/ExportDialog'
import { useCsvExport } from '../../components/export/useCsvExport'
import { MessageState } from '../../components/feedback/MessageState'
import { Notice } from '../../components/feedback/Notice'
import { QueryContent } from '../../components/feedback/QueryContent'
import { RequestNotice } from '../../components/feedback/RequestNotice'
import { SelectField } from '../../components/forms/SelectField'
import { STATUS_STYLES } from '../../components/items/StatusBadge'
import { toSiteOptions } from '../../components/items/toSiteOptions'
import { ActionBar } from '../../components/layout/ActionBar'
import { FigureRow } from '../../components/layout/FigureRow'
import { IconCircle } from '../../components/layout/IconCircle'
import { ListRow } from '../../components/layout/ListRow'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { TonalCard } from '../../components/layout/TonalCard'
import { AfterFirstSync } from '../../components/sync/AfterFirstSync'
import { useMembership } from '../../context/MemberContext'
import { useIsCacheIncomplete } from '../../hooks/useIsCacheIncomplete'
import { useIsOffline } from '../../hooks/useIsOffline'
import { useCountItemsQuery } from '../../store/endpoints/itemApi'
import { useAppSelector } from '../../store/hooks'
import { createItemLoader } from '../../store/thunks/csvExport'
import { PAGE_MARGIN } from '../../theme/theme'
import { sumItemCounts } from '../../utils/sumItemCounts'
import { OpenInventoryButton } from '../inventory/OpenInventoryButton'

export function ExportItemsScreen(): ReactNode {
    const { t } = useTranslation()
    const { sites } = useMembership()
    const csvExport = useCsvExport()
    const [siteId, setSiteId] = useState<string>()
    const countsQuery = useCountItemsQuery({ siteId })
    const counts = useIsCacheIncomplete() ? undefined : countsQuery.currentData
    const itemCount = counts && sumItemCounts(counts)
    const isInventoryEmpty = siteId === undefined && itemCount === 0
    const isOffline = useIsOffline()
    const isStorageOn = useAppSelector(
        (state) => state.preferences.isOfflineStorageOn,
    )

    const form = (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        >
            <AppText variant="bodyLarge" tone="muted">
                {t('csvExport.items.intro')}
            </AppText>
            <SelectField
                label={t('items.fields.site')}
                options={[
                    { value: undefined, label: t('common.allSites') },
                    ...toSiteOptions(sites, siteId),
                ]}
                value={siteId}
                onChange={setSiteId}
            />
            <FileSummary counts={counts} />
        </ScrollView>
    )

    const emptyState = (
        <MessageState
            icon="file-table-outline"
            title={t('csvExport.items.noItems.title')}
            hint={t('csvExport.items.noItems.hint')}
        >
            <OpenInventoryButton />
        </MessageState>
    )
    const footer = (
        <ActionBar
            notice={
                isOffline && isStorageOn ? (
                    <Notice
                        tone="warning"
                        icon="cloud-off-outline"
                        title={t('common.offline')}
                        text={t('csvExport.items.offline')}
                    />
                ) : (
                    <RequestNotice />
                )
            }
        >
            <ActionButton
                icon="share-variant-outline"
                label={t('csvExport.action')}
                isDisabled={!itemCount || (isOffline && !isStorageOn)}
                onPress={() =>
                    csvExport.startExport({
                        title: t('navigation.inventory'),
                        buildColumns: buildItemColumns,
                        loadPage: createItemLoader(siteId),
                    })
                }
            />
        </ActionBar>
    )

    return (
        <Screen
            header={<ScreenHeader title={t('navigation.exportItems')} />}
            footer={!isInventoryEmpty && footer}
        >
            <AfterFirstSync skeleton={form}>
                <QueryContent query={countsQuery} skeleton={form}>
                    {() => (isInventoryEmpty ? emptyState : form)}
                </QueryContent>
            </AfterFirstSync>
            <ExportDialog csvExport={csvExport} />
        </Screen>
    )
}

interface FileSummaryProps {
    /** Undefined while loading. */
    readonly counts: ItemCounts | undefined
}

function FileSummary({ counts }: FileSummaryProps): ReactNode {
    const { t } = useTranslation()
    const itemCount = counts && sumItemCounts(counts)

    return (
        <TonalCard>
            <ListRow
                isSpacious
                leading={<IconCircle icon="file-table-outline" size={48} />}
                title={
                    itemCount === undefined
                        ? t('common.loading')
                        : t('items.count', { count: itemCount })
                }
                titleVariant="titleMedium"
                subtitle={t(
                    itemCount === 0
                        ? 'csvExport.items.empty'
                        : 'csvExport.items.format',
                )}
            />
            <Divider horizontalInset />
            <FigureRow
                figures={ITEM_STATUSES.map((status) => ({
                    label: t(`items.status.${status}`),
                    value: counts?.[status],
                    tone: STATUS_STYLES[status].tone,
                }))}
            />
        </TonalCard>
    )
}

const styles = StyleSheet.create({
    content: { padding: PAGE_MARGIN, paddingTop: 4, gap: 16 },
})
