import { formatTagUid } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { ActionBar } from '../../components/layout/ActionBar'
import { ModalSheet } from '../../components/layout/ModalSheet'
import { RouteSheet } from '../../components/layout/RouteSheet'
import { WriteTagStep, type WriteFailure } from './WriteTagStep'

interface WriteTagSheetProps {
    readonly tagUid: string
    /** True within a route of the `(sheet)` group. */
    readonly isRoute?: boolean
    readonly onClose: () => void
}

export function WriteTagSheet({
    tagUid,
    isRoute = false,
    onClose,
}: WriteTagSheetProps): ReactNode {
    const { t } = useTranslation()
    const [failure, setFailure] = useState<WriteFailure | null>(null)
    const Sheet = isRoute ? RouteSheet : ModalSheet

    return (
        <Sheet
            title={t('tags.write.title')}
            subtitle={formatTagUid(tagUid)}
            onDismiss={onClose}
            footer={
                <ActionBar>
                    <ActionButton
                        variant="tonal"
                        label={t('common.cancel')}
                        onPress={onClose}
                    />
                    {failure && (
                        <ActionButton
                            label={t('common.retry')}
                            icon="refresh"
                            onPress={() => {
                                setFailure(null)
                            }}
                        />
                    )}
                </ActionBar>
            }
        >
            <WriteTagStep
                tagUid={tagUid}
                failure={failure}
                onFailure={setFailure}
                onWritten={onClose}
            />
        </Sheet>
    )
}
