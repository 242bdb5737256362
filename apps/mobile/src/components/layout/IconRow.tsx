import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { useAppTheme } from '../../theme/theme'
import { AppIcon, type IconName } from '../AppIcon'
import { getTextColor } from '../AppText'
import { ListRow, type ListRowProps } from './ListRow'

interface IconRowProps extends Pick<
    ListRowProps,
    'title' | 'subtitle' | 'trailing' | 'onPress'
> {
    readonly icon: IconName
    readonly isDestructive?: boolean
    readonly isDisabled?: boolean
    /** Shows progress and ignores presses. */
    readonly isBusy?: boolean
}

/** A setting, fact or action with an icon. */
export function IconRow({
    icon,
    isDestructive,
    isDisabled = false,
    isBusy = false,
    trailing,
    onPress,
    ...rowProps
}: IconRowProps): ReactNode {
    const theme = useAppTheme()
    const tone = isDestructive ? 'danger' : undefined

    return (
        <View aria-disabled={isDisabled} style={isDisabled && styles.disabled}>
            <ListRow
                {...rowProps}
                titleTone={tone}
                leading={
                    <AppIcon
                        name={icon}
                        color={getTextColor(theme, tone ?? 'muted')}
                    />
                }
                trailing={isBusy ? <ActivityIndicator size={20} /> : trailing}
                onPress={isDisabled || isBusy ? undefined : onPress}
            />
        </View>
    )
}

interface LinkRowProps extends Omit<IconRowProps, 'trailing' | 'onPress'> {
    readonly href: string
    /** Shows the row's value without a link. */
    readonly isReadOnly?: boolean
}

/** An `IconRow` that opens a route. */
export function LinkRow({
    href,
    isReadOnly,
    ...rowProps
}: LinkRowProps): ReactNode {
    return isReadOnly ? (
        <IconRow {...rowProps} />
    ) : (
        <IconRow
            {...rowProps}
            trailing={<Chevron />}
            onPress={() => {
                router.navigate(href)
            }}
        />
    )
}

/** Marks a row that opens a screen or sheet. */
export function Chevron(): ReactNode {
    const { colors } = useAppTheme()

    return <AppIcon name="chevron-right" color={colors.onSurfaceVariant} />
}

const styles = StyleSheet.create({
    disabled: { opacity: 0.38 },
})
