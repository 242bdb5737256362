import {
    MaterialDesignIcons,
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons'
import type { ReactNode } from 'react'

export interface IconProps {
    readonly name: MaterialDesignIconsIconName
}

export function Icon({ name }: IconProps): ReactNode {
    return (
        <MaterialDesignIcons
            aria-hidden
            name={name}
            size={18}
            color="currentColor"
        />
    )
}
