import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

interface OptionalPressableProps extends Readonly<ViewProps> {
    readonly onPress?: () => void
    readonly onLongPress?: () => void
}

/** A button if it has `onPress`, otherwise one screen reader element. Paper would report that as disabled. */
export function OptionalPressable({
    role = 'button',
    onPress,
    onLongPress,
    children,
    ...viewProps
}: OptionalPressableProps): ReactNode {
    return onPress ? (
        <TouchableRipple
            {...viewProps}
            borderless
            role={role}
            onPress={onPress}
            onLongPress={onLongPress}
        >
            <>{children}</>
        </TouchableRipple>
    ) : (
        <View {...viewProps} accessible>
            {children}
        </View>
    )
}
