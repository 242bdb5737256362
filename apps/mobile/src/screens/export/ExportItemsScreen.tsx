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
import { Notice } from '../../components/feedback/Notice'
import { QueryContent } from '../../components/feedback/QueryContent'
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
import { useCountItemsQuery } from '../../store/endpoints/itemApi'
import { useAppSelector } from '../../store/hooks'
import { createItemLoader } from '../../store/thunks/csvExport'
import { PAGE_MARGIN } from '../../theme/theme'
import { sumItemCounts } from '../../utils/sumItemCounts'

export function ExportItemsScreen(): ReactNode {
    const { t } = useTranslation()
    const { sites } = useMembership()
    const csvExport = useCsvExport()
    const [siteId, setSiteId] = useState<string>()
    const countsQuery = useCountItemsQuery({ siteId })
    const counts = countsQuery.currentData
    const isCacheOffline = useAppSelector(
        (state) => !state.sync.isOnline && state.preferences.isOfflineStorageOn,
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
            {isCacheOffline && (
                <Notice
                    tone="neutral"
                    icon="cloud-off-outline"
                    title={t('common.offline')}
                    text={t('csvExport.items.offline')}
                />
            )}
        </ScrollView>
    )

    return (
        <Screen
            header={<ScreenHeader title={t('navigation.exportItems')} />}
            footer={
                <ActionBar>
                    <ActionButton
                        icon="share-variant-outline"
                        label={t('csvExport.action')}
                        isDisabled={!counts || sumItemCounts(counts) === 0}
                        onPress={() =>
                            csvExport.startExport({
                                title: t('navigation.inventory'),
                                buildColumns: buildItemColumns,
                                loadPage: createItemLoader(siteId),
                            })
                        }
                    />
                </ActionBar>
            }
        >
            <AfterFirstSync>
                <QueryContent query={countsQuery} skeleton={form}>
                    {() => form}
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
