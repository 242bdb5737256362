import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppTheme } from '../../theme/theme'
import { AppText } from '../AppText'

interface MemberAvatarProps {
    readonly displayName: string
    readonly size?: number
    readonly isSelected?: boolean
}

export function MemberAvatar({
    displayName,
    size = 40,
    isSelected,
}: MemberAvatarProps): ReactNode {
    const { colors } = useAppTheme()
    const [backgroundColor, color] = isSelected
        ? [colors.primary, colors.onPrimary]
        : [colors.primaryContainer, colors.onPrimaryContainer]

    return (
        <View
            aria-hidden
            style={[
                styles.avatar,
                {
                    width: size,
                    height: size,
                    borderRadius: size / 2,
                    backgroundColor,
                },
            ]}
        >
            <AppText
                variant="labelLarge"
                allowFontScaling={false}
                style={{ color, fontSize: size * 0.35, lineHeight: size / 2 }}
            >
                {getInitials(displayName)}
            </AppText>
        </View>
    )
}

function getInitials(displayName: string): string {
    const [firstWord = '', ...otherWords] = displayName.trim().split(/\s+/)
    return [firstWord, otherWords.at(-1) ?? '']
        .map((word) => Array.from(word)[0] ?? '')
        .join('')
        .toUpperCase()
}

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center' },
})
