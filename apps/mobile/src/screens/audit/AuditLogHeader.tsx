import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconAction } from '../../components/controls/IconAction'
import { SearchField } from '../../components/controls/SearchField'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { useAndroidBack } from '../../hooks/useAndroidBack'

interface AuditLogHeaderProps {
    /** Null while the search is closed. */
    readonly searchText: string | null
    readonly onSearchChange: (searchText: string | null) => void
    /** The export action, if the member has one. */
    readonly children: ReactNode
}

/** An open search replaces the title, and Back closes it. */
export function AuditLogHeader({
    searchText,
    onSearchChange,
    children,
}: AuditLogHeaderProps): ReactNode {
    const { t } = useTranslation()

    function closeSearch(): void {
        onSearchChange(null)
    }

    useAndroidBack(searchText !== null, closeSearch)

    if (searchText === null) {
        return (
            <ScreenHeader title={t('navigation.auditLog')}>
                <IconAction
                    icon="magnify"
                    label={t('common.search')}
                    onPress={() => {
                        onSearchChange('')
                    }}
                />
                {children}
            </ScreenHeader>
        )
    }
    return (
        <ScreenHeader onNavigate={closeSearch}>
            <View style={[styles.search, !children && styles.lastControl]}>
                <SearchField
                    placeholder={t('audit.search')}
                    value={searchText}
                    autoFocus
                    onChange={onSearchChange}
                />
            </View>
            {children}
        </ScreenHeader>
    )
}

const styles = StyleSheet.create({
    search: { flexGrow: 1, width: 0 },
    lastControl: { marginRight: 12 },
})
