import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { RadioRow } from '../../components/controls/RadioRow'
import { RequestBar } from '../../components/controls/RequestBar'
import { SearchField } from '../../components/controls/SearchField'
import { NoMatchesState } from '../../components/feedback/NoMatchesState'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { useMembership } from '../../context/MemberContext'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { updateOrganisation } from '../../store/thunks/directory'
import { getTimeZoneLabel, searchTimeZones } from './timeZones'

export function TimeZoneScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const closeScreen = useCloseScreen()
    const { organisation } = useMembership()
    const task = useAsyncTask()
    const [timeZone, setTimeZone] = useState(organisation.timeZone)
    const [search, setSearch] = useState('')
    const isChanged = timeZone !== organisation.timeZone
    const city = getTimeZoneLabel(timeZone)

    async function saveTimeZone(): Promise<void> {
        await dispatch(updateOrganisation(organisation.id, { timeZone }))
        dispatch(snackbarShown(t('settings.timeZone.saved', { city })))
        closeScreen()
    }

    return (
        <Screen
            header={<ScreenHeader title={t('settings.timeZone.title')} />}
            footer={
                <RequestBar
                    task={task}
                    label={
                        isChanged
                            ? t('settings.timeZone.use', { city })
                            : t('common.save')
                    }
                    isDisabled={!isChanged}
                    onPress={() => task.runTask(saveTimeZone)}
                />
            }
        >
            <FlatList
                data={searchTimeZones(organisation.timeZone, search)}
                keyExtractor={({ name }) => name}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                initialNumToRender={16}
                contentContainerStyle={styles.content}
                ListHeaderComponent={
                    <PageBlock style={styles.header}>
                        <AppText variant="bodyMedium" tone="muted">
                            {t('settings.timeZone.intro')}
                        </AppText>
                        <SearchField
                            placeholder={t('settings.timeZone.search')}
                            value={search}
                            onChange={setSearch}
                        />
                    </PageBlock>
                }
                ListEmptyComponent={
                    <NoMatchesState
                        title={t('settings.timeZone.noMatches')}
                        hint={t('settings.timeZone.noMatchesHint')}
                        onSearchChange={setSearch}
                    />
                }
                renderItem={({ item: option }) => (
                    <RadioRow
                        title={option.label}
                        subtitle={option.description}
                        isChecked={option.name === timeZone}
                        onPress={() => {
                            setTimeZone(option.name)
                        }}
                    />
                )}
            />
            <DiscardGuard
                hasUnsavedChanges={
                    isChanged && !task.isRunning && !task.hasSucceeded
                }
            />
        </Screen>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    header: { paddingBottom: 12 },
})
