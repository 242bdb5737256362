import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { OverflowMenu } from '../../components/controls/OverflowMenu'
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog'
import { QueryContent } from '../../components/feedback/QueryContent'
import { SkeletonRows } from '../../components/feedback/Skeleton'
import { ActionBar } from '../../components/layout/ActionBar'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { AfterFirstSync } from '../../components/sync/AfterFirstSync'
import { ConnectionBadge } from '../../components/sync/ConnectionBadge'
import { useMembership } from '../../context/MemberContext'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { stocktakeEnded } from '../../store/slices/stocktake'
import { StocktakeCount } from './StocktakeCount'
import { StocktakeSetup } from './StocktakeSetup'
import { useStockResult } from './useStockResult'

export function StocktakeScreen(): ReactNode {
    const siteId = useAppSelector((state) => state.stocktake.siteId)
    return siteId === null ? (
        <StocktakeSetup />
    ) : (
        <RunningStocktake siteId={siteId} />
    )
}

interface RunningStocktakeProps {
    readonly siteId: string
}

function RunningStocktake({ siteId }: RunningStocktakeProps): ReactNode {
    const { t } = useTranslation()
    const { getSiteName } = useMembership()
    const dispatch = useAppDispatch()
    const discardDialog = useDisclosure()
    const query = useStockResult(siteId)
    const skeleton = <SkeletonRows cardHeights={[104]} />

    return (
        <Screen
            header={
                <ScreenHeader
                    title={t('stocktake.title')}
                    subtitle={getSiteName(siteId)}
                >
                    <ConnectionBadge />
                    <OverflowMenu
                        entries={[
                            {
                                label: t('stocktake.discard'),
                                icon: 'delete-outline',
                                isDestructive: true,
                                onPress: discardDialog.onOpen,
                            },
                        ]}
                    />
                </ScreenHeader>
            }
            footer={
                query.data && (
                    <ActionBar>
                        <ActionButton
                            label={t('stocktake.finish')}
                            onPress={() => {
                                router.navigate('/stocktake/summary')
                            }}
                        />
                    </ActionBar>
                )
            }
        >
            <AfterFirstSync skeleton={skeleton}>
                <QueryContent query={query} skeleton={skeleton}>
                    {(result) => <StocktakeCount result={result} />}
                </QueryContent>
            </AfterFirstSync>
            {discardDialog.isOpen && (
                <ConfirmDialog
                    title={t('stocktake.discardTitle')}
                    message={t('stocktake.discardMessage')}
                    confirmLabel={t('common.discard.confirm')}
                    isDestructive
                    onConfirm={() => dispatch(stocktakeEnded())}
                    onCancel={discardDialog.onClose}
                />
            )}
        </Screen>
    )
}
