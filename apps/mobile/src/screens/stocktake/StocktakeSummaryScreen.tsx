import { canStartAction, type ActionType, type Item } from '@tapcrib/domain'
import { Redirect, router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { Notice } from '../../components/feedback/Notice'
import { QueryContent } from '../../components/feedback/QueryContent'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { ActionBar } from '../../components/layout/ActionBar'
import { FigureRow } from '../../components/layout/FigureRow'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { TonalCard } from '../../components/layout/TonalCard'
import { AfterFirstSync } from '../../components/sync/AfterFirstSync'
import { useMembership } from '../../context/MemberContext'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { stocktakeEnded } from '../../store/slices/stocktake'
import { buildMoveRequest } from '../itemActions/buildMoveRequest'
import type { StockResult } from './classifyStock'
import { CorrectionCard } from './CorrectionCard'
import { StockExportButton } from './StockExportButton'
import { useStockResult } from './useStockResult'

export function StocktakeSummaryScreen(): ReactNode {
    const currentSiteId = useAppSelector((state) => state.stocktake.siteId)
    // Ending the stocktake closes this screen, and must not redirect as well.
    const [siteId] = useState(currentSiteId)
    return siteId === null ? (
        <Redirect href="/stocktake" />
    ) : (
        <SiteSummary siteId={siteId} />
    )
}

interface SiteSummaryProps {
    readonly siteId: string
}

function SiteSummary({ siteId }: SiteSummaryProps): ReactNode {
    const { t } = useTranslation()
    const { getSiteName } = useMembership()
    const dispatch = useAppDispatch()
    const query = useStockResult(siteId)

    function endStocktake(): void {
        router.dismissAll()
        dispatch(stocktakeEnded())
        dispatch(
            snackbarShown(t('stocktake.ended', { site: getSiteName(siteId) })),
        )
    }

    return (
        <Screen
            header={
                <ScreenHeader
                    title={t('stocktake.summary')}
                    subtitle={getSiteName(siteId)}
                />
            }
            footer={
                <ActionBar>
                    {query.data && <StockExportButton result={query.data} />}
                    <ActionButton
                        label={t('stocktake.end')}
                        onPress={endStocktake}
                    />
                </ActionBar>
            }
        >
            <AfterFirstSync>
                <QueryContent query={query}>
                    {(result) => (
                        <SummaryCards siteId={siteId} result={result} />
                    )}
                </QueryContent>
            </AfterFirstSync>
        </Screen>
    )
}

interface SummaryCardsProps extends SiteSummaryProps {
    readonly result: StockResult
}

function SummaryCards({ siteId, result }: SummaryCardsProps): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const isNarrow = useIsNarrow()
    const { found, notFound, assigned, elsewhere, unregistered, seenItemIds } =
        result
    const seenItems = [...found, ...assigned, ...elsewhere].filter(({ id }) =>
        seenItemIds.has(id),
    )

    function filterEligible(items: Item[], type: ActionType): Item[] {
        return items.filter((item) => canStartAction(member, type, item))
    }

    return (
        <FormScrollView>
            <TonalCard>
                <FigureRow
                    hasTwoColumns={isNarrow}
                    figures={[
                        {
                            label: t('stocktake.groups.found'),
                            value: found.length,
                            tone: 'success',
                        },
                        {
                            label: t('stocktake.notFound'),
                            value: notFound.length,
                            tone: notFound.length > 0 ? 'warning' : 'neutral',
                        },
                        {
                            label: t('stocktake.fromElsewhere'),
                            value: elsewhere.length,
                            tone: 'info',
                        },
                        {
                            label: t('stocktake.groups.unregistered'),
                            value: unregistered.length,
                            tone: 'neutral',
                        },
                    ]}
                />
            </TonalCard>
            {notFound.length === 0 && (
                <Notice
                    tone="success"
                    icon="check-circle-outline"
                    title={t('stocktake.emptyGroups.notFound')}
                />
            )}
            <CorrectionCard
                correction="found"
                items={filterEligible(seenItems, 'mark_item_found')}
                buildRequest={({ id }) => ({
                    type: 'mark_item_found',
                    itemId: id,
                    payload: { note: t('stocktake.title') },
                })}
            />
            <CorrectionCard
                correction="missing"
                items={filterEligible(notFound, 'mark_item_missing')}
                buildRequest={({ id }) => ({
                    type: 'mark_item_missing',
                    itemId: id,
                    payload: { note: t('stocktake.title') },
                })}
            />
            <CorrectionCard
                correction="move"
                items={filterEligible(elsewhere, 'move_item')}
                buildRequest={(item) =>
                    buildMoveRequest(item, {
                        toSiteId: siteId,
                        note: t('stocktake.title'),
                    })
                }
            />
            {assigned.length > 0 && (
                <Notice
                    tone="neutral"
                    icon="account-outline"
                    title={t('stocktake.assignedApart', {
                        count: assigned.length,
                    })}
                />
            )}
        </FormScrollView>
    )
}
