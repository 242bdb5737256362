import type { Site } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RequestBar } from '../../components/controls/RequestBar'
import { MessageState } from '../../components/feedback/MessageState'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { updateSite } from '../../store/thunks/directory'

interface ArchivedSitePageProps {
    readonly site: Site
}

export function ArchivedSitePage({ site }: ArchivedSitePageProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const task = useAsyncTask()

    async function restoreSite(): Promise<void> {
        await dispatch(updateSite(site.id, { archived: false }))
        dispatch(snackbarShown(t('sites.restore.done', { name: site.name })))
    }

    return (
        <Screen
            header={<ScreenHeader />}
            footer={
                <RequestBar
                    task={task}
                    icon="archive-arrow-up-outline"
                    label={t('sites.restore.action')}
                    onPress={() => task.runTask(restoreSite)}
                />
            }
        >
            <MessageState
                icon="archive-outline"
                tone="neutral"
                title={t('sites.restore.title', { name: site.name })}
                hint={t('sites.restore.hint')}
            />
        </Screen>
    )
}
