import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RadioRow } from '../../components/controls/RadioRow'
import { RequestBar } from '../../components/controls/RequestBar'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { SearchableList } from '../../components/layout/SearchableList'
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
    const isChanged = timeZone !== organisation.timeZone
    const city = getTimeZoneLabel(timeZone)

    async function saveTimeZone(): Promise<void> {
        await dispatch(updateOrganisation(organisation.id, { timeZone }))
        dispatch(snackbarShown(t('settings.timeZone.saved', { city })))
        closeScreen()
    }

    return (
        <Screen
            hasSearch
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
            <SearchableList
                intro={t('settings.timeZone.intro')}
                placeholder={t('settings.timeZone.search')}
                noMatches={{
                    title: t('settings.timeZone.noMatches'),
                    hint: t('settings.timeZone.noMatchesHint'),
                }}
                searchRows={(search) =>
                    searchTimeZones(organisation.timeZone, search)
                }
                renderRow={(option) => (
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
