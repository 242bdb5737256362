import { formatTagUid, hasPermission } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useMembership } from '../../context/MemberContext'
import type { TagNavigation } from '../../hooks/useTagNavigation'
import { AppText } from '../AppText'
import { ActionButton } from '../controls/ActionButton'
import { FormScrollView } from '../forms/FormScrollView'
import { ActionBar } from '../layout/ActionBar'
import { ModalSheet } from '../layout/ModalSheet'

interface UnknownTagSheetProps {
    readonly navigation: TagNavigation
}

/** Renders nothing unless `navigation.unknownTag` is set. */
export function UnknownTagSheet({
    navigation: { unknownTag, dismissUnknownTag },
}: UnknownTagSheetProps): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()

    if (!unknownTag) {
        return null
    }
    const { tagUid, status } = unknownTag
    const canCreate = hasPermission(member, 'createItems')

    return (
        <ModalSheet
            title={t(`scan.${status}.title`)}
            subtitle={formatTagUid(tagUid)}
            onDismiss={dismissUnknownTag}
            footer={
                <ActionBar>
                    <ActionButton
                        variant="tonal"
                        icon={canCreate ? 'plus' : 'magnify'}
                        label={t(
                            canCreate ? 'items.new.title' : 'common.search',
                        )}
                        onPress={() => {
                            dismissUnknownTag()
                            router.push(
                                canCreate
                                    ? {
                                          pathname: '/items/new',
                                          params: { tagUid },
                                      }
                                    : '/search',
                            )
                        }}
                    />
                    <ActionButton
                        label={t('common.ok')}
                        onPress={dismissUnknownTag}
                    />
                </ActionBar>
            }
        >
            <FormScrollView isOnSheet>
                {!hasPermission(member, 'readAllItems') && (
                    <AppText variant="bodyLarge">{t('scan.otherSite')}</AppText>
                )}
                <AppText variant="bodyLarge">
                    {t(`scan.${status}.text`)}
                </AppText>
            </FormScrollView>
        </ModalSheet>
    )
}
