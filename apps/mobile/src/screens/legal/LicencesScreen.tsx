import { isSearchMatch } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, Keyboard, StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { SearchField } from '../../components/controls/SearchField'
import { NoMatchesState } from '../../components/feedback/NoMatchesState'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { Chevron } from '../../components/layout/IconRow'
import { ListRow } from '../../components/layout/ListRow'
import { ModalSheet } from '../../components/layout/ModalSheet'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import type { LicenceData, LicensedPackage } from './licenceData'
import generatedData from './licences.generated.json'

const { packages, paragraphs }: LicenceData = generatedData

export function LicencesScreen(): ReactNode {
    const { t } = useTranslation()
    const [search, setSearch] = useState('')
    const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null)

    return (
        <Screen header={<ScreenHeader title={t('navigation.licences')} />}>
            <FlatList
                data={packages.filter(({ name, licence }) =>
                    isSearchMatch(`${name} ${licence}`, search),
                )}
                keyExtractor={({ name }) => name}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                initialNumToRender={16}
                contentContainerStyle={styles.content}
                ListHeaderComponent={
                    <PageBlock style={styles.header}>
                        <AppText variant="bodyMedium" tone="muted">
                            {t('legal.intro', { count: packages.length })}
                        </AppText>
                        <SearchField
                            placeholder={t('legal.search')}
                            value={search}
                            onChange={setSearch}
                        />
                    </PageBlock>
                }
                ListEmptyComponent={
                    <NoMatchesState
                        title={t('legal.noMatches')}
                        onSearchChange={setSearch}
                    />
                }
                renderItem={({ item }) => (
                    <ListRow
                        title={item.name}
                        subtitle={item.licence}
                        trailing={<Chevron />}
                        onPress={() => {
                            Keyboard.dismiss()
                            setOpenPackage(item)
                        }}
                    />
                )}
            />
            {openPackage && (
                <ModalSheet
                    title={openPackage.name}
                    subtitle={openPackage.licence}
                    onDismiss={() => {
                        setOpenPackage(null)
                    }}
                >
                    <FormScrollView isOnSheet>
                        <AppText variant="bodyMedium" selectable>
                            {getLicenceText(openPackage) || t('legal.noText')}
                        </AppText>
                    </FormScrollView>
                </ModalSheet>
            )}
        </Screen>
    )
}

function getLicenceText({ paragraphIndexes }: LicensedPackage): string {
    return paragraphIndexes.map((index) => paragraphs[index]).join('\n\n')
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    header: { paddingBottom: 8 },
})
