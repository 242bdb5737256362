import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Menu } from 'react-native-paper'
import { useAndroidBack } from '../../hooks/useAndroidBack'
import { useDisclosure } from '../../hooks/useDisclosure'
import { RADIUS, useAppTheme } from '../../theme/theme'
import { AppIcon, type IconName } from '../AppIcon'
import { IconAction } from './IconAction'

interface MenuEntry {
    label: string
    icon: IconName
    isDestructive?: boolean
    onPress: () => void
}

interface OverflowMenuProps {
    readonly entries: MenuEntry[]
    readonly isDisabled?: boolean
}

/** Renders nothing if `entries` is empty. */
export function OverflowMenu({
    entries,
    isDisabled,
}: OverflowMenuProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const menu = useDisclosure()
    // Paper's own handler does not consume the event, so the screen would close too.
    useAndroidBack(menu.isOpen, menu.onClose)

    if (entries.length === 0) {
        return null
    }
    const button = (
        <IconAction
            icon="dots-vertical"
            label={t('common.moreActions')}
            isDisabled={isDisabled}
            onPress={menu.onOpen}
        />
    )
    // Paper's Menu starts a hide animation on mount, and never shows if it is opened during it.
    if (!menu.isOpen) {
        return button
    }
    return (
        <Menu
            visible
            onDismiss={menu.onClose}
            overlayAccessibilityLabel={t('common.close')}
            anchorPosition="bottom"
            contentStyle={styles.menu}
            anchor={button}
        >
            {entries.map(({ label, icon, isDestructive, onPress }) => {
                const color = isDestructive ? colors.error : colors.onSurface
                return (
                    <Menu.Item
                        key={label}
                        title={label}
                        titleStyle={{ color }}
                        leadingIcon={() => (
                            <AppIcon name={icon} color={color} />
                        )}
                        onPress={() => {
                            menu.onClose()
                            onPress()
                        }}
                    />
                )
            })}
        </Menu>
    )
}

const styles = StyleSheet.create({
    menu: { borderRadius: RADIUS.tile },
})
