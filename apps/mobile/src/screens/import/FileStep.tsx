import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { RequestBar } from '../../components/controls/RequestBar'
import { IconCircle } from '../../components/layout/IconCircle'
import { ListRow } from '../../components/layout/ListRow'
import { PageBlock } from '../../components/layout/PageBlock'
import { PageIntro } from '../../components/layout/PageIntro'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { ExampleSheet } from './ExampleSheet'
import type { ImportFlow } from './useImportFlow'

const FACTS = [
    { key: 'formats', icon: 'file-table-outline' },
    { key: 'columns', icon: 'table-column' },
    { key: 'preview', icon: 'eye-check-outline' },
] as const

interface FileStepProps {
    readonly flow: ImportFlow
}

export function FileStep({ flow }: FileStepProps): ReactNode {
    const { t } = useTranslation()

    return (
        <Screen
            header={<ScreenHeader title={t('navigation.importItems')} />}
            footer={
                <RequestBar
                    task={flow.task}
                    icon="folder-open-outline"
                    label={t(
                        flow.task.isRunning
                            ? 'itemImport.file.reading'
                            : 'itemImport.file.choose',
                    )}
                    onPress={flow.chooseFile}
                />
            }
        >
            <ScrollView contentContainerStyle={styles.content}>
                <PageBlock>
                    <ExampleSheet />
                    <PageIntro
                        title={t('itemImport.file.title')}
                        text={t('itemImport.file.text')}
                    />
                </PageBlock>
                {FACTS.map(({ key, icon }) => (
                    <ListRow
                        key={key}
                        leading={<IconCircle icon={icon} />}
                        title={t(`itemImport.file.${key}.title`)}
                        subtitle={t(`itemImport.file.${key}.text`)}
                    />
                ))}
            </ScrollView>
        </Screen>
    )
}

const styles = StyleSheet.create({
    content: { paddingTop: 4, paddingBottom: 16 },
})
