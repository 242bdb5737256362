import type { ReactNode } from 'react'
import { PermissionGate } from '../../../components/navigation/PermissionGate'
import { StocktakeSummaryScreen } from '../../../screens/stocktake/StocktakeSummaryScreen'

export default function StocktakeSummaryRoute(): ReactNode {
    return (
        <PermissionGate permission="runStocktake">
            <StocktakeSummaryScreen />
        </PermissionGate>
    )
}
