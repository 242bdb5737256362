import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MessageState } from '../../components/feedback/MessageState'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { ItemSearch } from './ItemSearch'

export function SearchScreen(): ReactNode {
    const { t } = useTranslation()

    return (
        <Screen hasSearch header={<ScreenHeader title={t('common.search')} />}>
            <ItemSearch autoFocus>
                <MessageState
                    icon="magnify"
                    title={t('scan.searchIntro.title')}
                    hint={t('scan.searchIntro.hint')}
                />
            </ItemSearch>
        </Screen>
    )
}
