import { isSearchMatch } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { Chevron } from '../../components/layout/IconRow'
import { ListRow } from '../../components/layout/ListRow'
import { ModalSheet } from '../../components/layout/ModalSheet'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { SearchableList } from '../../components/layout/SearchableList'
import type { LicenceData, LicensedPackage } from './licenceData'
import generatedData from './licences.generated.json'

const { packages, paragraphs }: LicenceData = generatedData

export function LicencesScreen(): ReactNode {
    const { t } = useTranslation()
    const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null)

    return (
        <Screen
            hasSearch
            header={<ScreenHeader title={t('navigation.licences')} />}
        >
            <SearchableList
                intro={t('legal.intro', { count: packages.length })}
                placeholder={t('legal.search')}
                noMatches={{
                    title: t('legal.noMatches'),
                    hint: t('legal.noMatchesHint'),
                }}
                searchRows={searchPackages}
                renderRow={(row) => (
                    <ListRow
                        title={row.name}
                        subtitle={row.licence}
                        trailing={<Chevron />}
                        onPress={() => {
                            setOpenPackage(row)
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

function searchPackages(search: string): LicensedPackage[] {
    return packages.filter(({ name, licence }) =>
        isSearchMatch(`${name} ${licence}`, search),
    )
}

function getLicenceText({ paragraphIndexes }: LicensedPackage): string {
    return paragraphIndexes.map((index) => paragraphs[index]).join('\n\n')
}
