import {
    MaterialDesignIcons,
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static'
import type { ReactNode } from 'react'

export type IconName = MaterialDesignIconsIconName

interface AppIconProps {
    readonly name: IconName
    readonly size?: number
    readonly color: string | undefined
}

/** A decorative icon. The control or text beside it has the accessible name. */
export function AppIcon({ name, size = 24, color }: AppIconProps): ReactNode {
    return (
        <MaterialDesignIcons
            name={name}
            size={size}
            color={color}
            style={{ lineHeight: size }}
            aria-hidden
            // Keeps the glyph's character out of a name that is built from a control's children.
            aria-label=" "
        />
    )
}

export function renderPaperIcon(props: {
    name: string
    size: number
    color?: string
}): ReactNode {
    return (
        <AppIcon
            name={props.name as IconName}
            size={props.size}
            color={props.color}
        />
    )
}
