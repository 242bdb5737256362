import { countDaysBetween, type IsoDate } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { AppText } from '../../components/AppText'
import { useMembership } from '../../context/MemberContext'
import { useDateFormat } from '../../i18n/useDateFormat'
import { PAGE_MARGIN } from '../../theme/theme'

interface DayDividerProps {
    readonly date: IsoDate
}

export function DayDivider({ date }: DayDividerProps): ReactNode {
    const { t } = useTranslation()
    const { today } = useMembership()
    const { formatDate } = useDateFormat()
    const relativeNames = [t('common.today'), t('common.yesterday')]
    const heading =
        relativeNames[countDaysBetween(date, today)] ?? formatDate(date, 'long')

    return (
        <View style={styles.row}>
            <Divider bold style={styles.line} />
            <AppText variant="bodySmall" tone="muted" role="heading">
                {heading}
            </AppText>
            <Divider bold style={styles.line} />
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        paddingHorizontal: PAGE_MARGIN,
        paddingTop: 12,
        paddingBottom: 4,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    line: { flex: 1 },
})
