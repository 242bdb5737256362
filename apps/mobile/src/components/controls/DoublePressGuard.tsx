import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

/** Android's double-tap timeout. */
const DOUBLE_PRESS_INTERVAL_MS = 300

/** Briefly covers its parent's buttons, which can appear where the user has just pressed another. */
export function DoublePressGuard(): ReactNode {
    const [isActive, setIsActive] = useState(true)

    useEffect(() => {
        const timer = setTimeout(() => {
            setIsActive(false)
        }, DOUBLE_PRESS_INTERVAL_MS)
        return () => {
            clearTimeout(timer)
        }
    }, [])

    return (
        isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
    )
}
