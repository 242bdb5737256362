import type { ImportResult } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { MessageState } from '../../components/feedback/MessageState'
import { Notice } from '../../components/feedback/Notice'
import { ActionBar } from '../../components/layout/ActionBar'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useCountItemsQuery } from '../../store/endpoints/itemApi'

interface ResultStepProps {
    readonly result: ImportResult
}

export function ResultStep({ result }: ResultStepProps): ReactNode {
    const { t } = useTranslation()
    const untaggedCount = useCountItemsQuery({}).data?.untagged ?? 0
    const hasUntaggedItems = untaggedCount > 0
    const { createdCount, existingCount, invalidCount } = result
    const title = t('itemImport.result.created', { count: createdCount })
    const hint = [
        existingCount > 0 &&
            t('itemImport.result.existing', { count: existingCount }),
        invalidCount > 0 &&
            t('itemImport.result.invalid', { count: invalidCount }),
    ]
        .filter(Boolean)
        .join('\n')

    useAnnouncement(title)

    const taggingNotice = hasUntaggedItems && (
        <Notice
            tone="info"
            icon="cellphone-nfc"
            title={t('itemImport.result.untagged', { count: untaggedCount })}
            text={t('itemImport.result.taggingHint')}
        />
    )
    const footer = (
        <ActionBar notice={taggingNotice}>
            <ActionButton
                variant={hasUntaggedItems ? 'tonal' : 'primary'}
                label={t(hasUntaggedItems ? 'common.notNow' : 'common.done')}
                onPress={() => {
                    router.dismissTo('/inventory')
                }}
            />
            {hasUntaggedItems && (
                <ActionButton
                    label={t('itemImport.result.startTagging')}
                    onPress={() => {
                        router.replace('/tagging')
                    }}
                />
            )}
        </ActionBar>
    )

    return (
        <Screen
            header={<ScreenHeader navigation="close" />}
            footer={footer}
            isFooterTinted={false}
        >
            <MessageState
                icon="check"
                tone="success"
                title={title}
                hint={hint || undefined}
            />
        </Screen>
    )
}
