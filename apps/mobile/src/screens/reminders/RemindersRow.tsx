import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppIcon } from '../../components/AppIcon'
import { SwitchRow } from '../../components/controls/SwitchRow'
import { Notice } from '../../components/feedback/Notice'
import { PageBlock } from '../../components/layout/PageBlock'
import { useServices } from '../../context/ServicesContext'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { preferencesChanged } from '../../store/slices/preferences'
import { useAppTheme } from '../../theme/theme'
import { useNotificationPermission } from './useNotificationPermission'

export function RemindersRow(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { lifecycle } = useServices()
    const dispatch = useAppDispatch()
    const { permission } = useNotificationPermission()
    const areRemindersOn = useAppSelector(
        (state) => state.preferences.areRemindersOn,
    )

    return (
        <>
            <SwitchRow
                title={t('reminders.title')}
                subtitle={t('reminders.summary')}
                leading={
                    <AppIcon
                        name="bell-outline"
                        color={colors.onSurfaceVariant}
                    />
                }
                isOn={areRemindersOn}
                onChange={(isOn) =>
                    dispatch(preferencesChanged({ areRemindersOn: isOn }))
                }
            />
            {areRemindersOn && permission === 'denied' && (
                <PageBlock>
                    <Notice
                        tone="warning"
                        icon="bell-off-outline"
                        title={t('reminders.denied')}
                        text={t('reminders.deniedText')}
                        onPress={() => void lifecycle.openAppSettings()}
                    />
                </PageBlock>
            )}
        </>
    )
}
