import type { ReactNode } from 'react'
import { PermissionGate } from '../../../components/navigation/PermissionGate'
import { StocktakeScreen } from '../../../screens/stocktake/StocktakeScreen'

export default function StocktakeRoute(): ReactNode {
    return (
        <PermissionGate permission="runStocktake">
            <StocktakeScreen />
        </PermissionGate>
    )
}
