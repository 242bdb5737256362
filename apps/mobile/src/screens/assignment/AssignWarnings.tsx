import type { ItemDetail } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Notice } from '../../components/feedback/Notice'
import { PageBlock } from '../../components/layout/PageBlock'

interface AssignWarningsProps {
    readonly details: ItemDetail[]
}

/** Warns about each item with an open fault or a damaged last return. */
export function AssignWarnings({ details }: AssignWarningsProps): ReactNode {
    const { t } = useTranslation()

    return details.map(({ item, assignment, maintenanceReports }) => {
        const hasOpenFault = maintenanceReports.some(
            ({ type, state }) => type === 'fault' && state === 'open',
        )
        const wasDamaged = assignment?.returnCondition === 'damaged'
        return (
            (hasOpenFault || wasDamaged) && (
                <PageBlock key={item.id} style={styles.warning}>
                    <Notice
                        tone="warning"
                        icon="alert-outline"
                        title={t(
                            hasOpenFault
                                ? 'assignment.openFault'
                                : 'assignment.wasDamaged',
                            { item: item.name },
                        )}
                    />
                </PageBlock>
            )
        )
    })
}

const styles = StyleSheet.create({
    warning: { paddingTop: 8 },
})
