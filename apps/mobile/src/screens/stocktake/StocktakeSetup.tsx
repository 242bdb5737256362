import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { ActionButton } from '../../components/controls/ActionButton'
import { RadioRow } from '../../components/controls/RadioRow'
import { Notice } from '../../components/feedback/Notice'
import { toSiteOptions } from '../../components/items/toSiteOptions'
import { ActionBar } from '../../components/layout/ActionBar'
import { IconCircle } from '../../components/layout/IconCircle'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { DirectoryPlaceholder } from '../../components/sync/DirectoryPlaceholder'
import { useMembership } from '../../context/MemberContext'
import { useAppDispatch } from '../../store/hooks'
import { stocktakeStarted } from '../../store/slices/stocktake'

export function StocktakeSetup(): ReactNode {
    const { t } = useTranslation()
    const { member, sites } = useMembership()
    const dispatch = useAppDispatch()
    const options = toSiteOptions(sites)
    const [chosenSiteId, setChosenSiteId] = useState(member.homeSiteId)
    const siteId = chosenSiteId ?? options[0]?.value

    return (
        <Screen
            header={<ScreenHeader title={t('stocktake.title')} />}
            footer={
                <ActionBar>
                    <ActionButton
                        label={t('stocktake.start')}
                        isDisabled={!siteId}
                        onPress={() =>
                            siteId && dispatch(stocktakeStarted(siteId))
                        }
                    />
                </ActionBar>
            }
        >
            <ScrollView>
                <PageBlock style={styles.intro}>
                    <Notice
                        tone="info"
                        icon="clipboard-check-outline"
                        title={t('stocktake.introTitle')}
                        text={t('stocktake.introText')}
                    />
                </PageBlock>
                <SectionHeader title={t('items.fields.site')} />
                {options.length === 0 && <DirectoryPlaceholder />}
                {options.map(({ value, label }) => (
                    <RadioRow
                        key={value}
                        title={label}
                        leading={<IconCircle icon="map-marker-outline" />}
                        isChecked={value === siteId}
                        onPress={() => {
                            setChosenSiteId(value)
                        }}
                    />
                ))}
            </ScrollView>
        </Screen>
    )
}

const styles = StyleSheet.create({
    intro: { paddingTop: 4 },
})
