import type { ReactNode } from 'react'
import { useAppTheme } from '../../theme/theme'
import { AppIcon } from '../AppIcon'
import { ListRow, type ListRowProps } from '../layout/ListRow'

interface RadioRowProps extends Pick<
    ListRowProps,
    'title' | 'subtitle' | 'leading'
> {
    readonly isChecked: boolean
    readonly onPress: () => void
}

export function RadioRow(props: RadioRowProps): ReactNode {
    const { colors } = useAppTheme()
    const radioIcon = props.isChecked ? (
        <AppIcon name="radiobox-marked" color={colors.primary} />
    ) : (
        <AppIcon name="radiobox-blank" color={colors.outline} />
    )
    return <ListRow {...props} role="radio" trailing={radioIcon} />
}
