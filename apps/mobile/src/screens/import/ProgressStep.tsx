import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { MessageState } from '../../components/feedback/MessageState'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { useAnnouncement } from '../../hooks/useAnnouncement'

const PHASE_ICONS = {
    importing: 'cloud-upload-outline',
    syncing: 'cellphone-arrow-down',
} as const

interface ProgressStepProps {
    readonly phase: keyof typeof PHASE_ICONS
}

export function ProgressStep({ phase }: ProgressStepProps): ReactNode {
    const { t } = useTranslation()
    const title = t(`itemImport.progress.${phase}`)

    useAnnouncement(title)

    return (
        <Screen header={<ScreenHeader navigation="close" />}>
            <MessageState
                icon={PHASE_ICONS[phase]}
                title={title}
                hint={t('itemImport.progress.hint')}
            >
                <View>
                    <ProgressBar
                        indeterminate
                        aria-label={title}
                        style={styles.bar}
                    />
                </View>
            </MessageState>
        </Screen>
    )
}

const styles = StyleSheet.create({
    bar: { borderRadius: 2 },
})
