import { hasPermission } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChipRow } from '../../components/controls/ChipRow'
import { FilterChip } from '../../components/controls/FilterChip'
import { useMembership } from '../../context/MemberContext'
import { useAppSelector } from '../../store/hooks'

export function ScanModeChips(): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const isStocktakeRunning = useAppSelector(
        (state) => state.stocktake.siteId !== null,
    )

    return (
        <ChipRow layout="center">
            <FilterChip
                icon="layers-outline"
                label={t('batch.title')}
                onPress={() => {
                    router.navigate('/batch')
                }}
            />
            {hasPermission(member, 'runStocktake') && (
                <FilterChip
                    icon="clipboard-check-outline"
                    label={t(
                        isStocktakeRunning
                            ? 'stocktake.resume'
                            : 'stocktake.title',
                    )}
                    isSelected={isStocktakeRunning}
                    onPress={() => {
                        router.navigate('/stocktake')
                    }}
                />
            )}
        </ChipRow>
    )
}
