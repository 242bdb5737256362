import type { HolderCount } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../AppText'

interface HoldingSummaryProps {
    /** Undefined if the member holds nothing. */
    readonly holding: HolderCount | undefined
}

/** Inline text such as "Holds 4 items · 1 overdue". */
export function HoldingSummary({ holding }: HoldingSummaryProps): ReactNode {
    const { t } = useTranslation()

    if (!holding) {
        return t('assignment.holdsNothing')
    }
    return (
        <>
            {t('assignment.holds', { count: holding.itemCount })}
            {holding.overdueCount > 0 && (
                <>
                    {' · '}
                    <AppText variant="labelLarge" tone="danger">
                        {t('assignment.overdueCount', {
                            count: holding.overdueCount,
                        })}
                    </AppText>
                </>
            )}
        </>
    )
}
