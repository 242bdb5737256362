import { MAX_SEARCH_LENGTH } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { useAppTheme } from '../../theme/theme'
import { AppIcon } from '../AppIcon'
import { IconAction } from './IconAction'

const FIELD_HEIGHT = 52

interface SearchFieldProps {
    readonly placeholder: string
    readonly value: string
    readonly autoFocus?: boolean
    readonly onChange: (value: string) => void
}

export function SearchField({
    placeholder,
    value,
    autoFocus,
    onChange,
}: SearchFieldProps): ReactNode {
    const { t } = useTranslation()
    const { colors, fonts } = useAppTheme()

    return (
        <View
            style={[styles.field, { backgroundColor: colors.elevation.level3 }]}
        >
            <AppIcon name="magnify" color={colors.onSurfaceVariant} />
            <TextInput
                role="searchbox"
                aria-label={placeholder}
                placeholder={placeholder}
                placeholderTextColor={colors.onSurfaceVariant}
                selectionColor={colors.primary}
                value={value}
                onChangeText={onChange}
                autoFocus={autoFocus}
                autoCorrect={false}
                autoCapitalize="none"
                enterKeyHint="search"
                maxLength={MAX_SEARCH_LENGTH}
                maxFontSizeMultiplier={1.3}
                style={[
                    styles.input,
                    {
                        color: colors.onSurface,
                        fontFamily: fonts.bodyLarge.fontFamily,
                    },
                ]}
            />
            {value !== '' && (
                <IconAction
                    icon="close"
                    tone="muted"
                    label={t('common.clearSearch')}
                    onPress={() => {
                        onChange('')
                    }}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    field: {
        paddingLeft: 16,
        paddingRight: 4,
        borderRadius: FIELD_HEIGHT / 2,
        flexDirection: 'row',
        alignItems: 'center',
    },
    input: {
        flex: 1,
        minWidth: 0,
        height: FIELD_HEIGHT,
        paddingLeft: 12,
        fontSize: 16,
    },
})
