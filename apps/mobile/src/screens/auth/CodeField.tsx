import { SIGN_IN_CODE_LENGTH } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { RADIUS, useAppTheme } from '../../theme/theme'
import { extractCode } from './extractCode'

interface CodeFieldProps {
    readonly code: string
    readonly hasError: boolean
    readonly onChange: (code: string) => void
}

/** One transparent input lies over the digit boxes, so that paste and autofill work. */
export function CodeField({
    code,
    hasError,
    onChange,
}: CodeFieldProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()

    function handleTextChange(text: string): void {
        // Input after a complete code starts a new one. Otherwise each digit would consume an attempt.
        const isNewCode =
            code.length === SIGN_IN_CODE_LENGTH && text.startsWith(code)
        onChange(extractCode(isNewCode ? text.slice(code.length) : text))
    }

    return (
        <View>
            <View aria-hidden style={styles.boxes}>
                {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
                    <View
                        key={index}
                        style={[
                            styles.box,
                            index === code.length
                                ? {
                                      borderWidth: 2,
                                      borderColor: colors.primary,
                                  }
                                : { borderColor: colors.outline },
                            hasError && { borderColor: colors.error },
                        ]}
                    >
                        <AppText
                            variant="headlineSmall"
                            maxFontSizeMultiplier={1.3}
                        >
                            {code[index]}
                        </AppText>
                    </View>
                ))}
            </View>
            <TextInput
                aria-label={t('auth.code')}
                value={code}
                onChangeText={handleTextChange}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                caretHidden
                selectionColor="transparent"
                style={[StyleSheet.absoluteFill, styles.input]}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    boxes: { flexDirection: 'row', gap: 8 },
    box: {
        flex: 1,
        height: 64,
        borderWidth: 1,
        borderRadius: RADIUS.field,
        alignItems: 'center',
        justifyContent: 'center',
    },
    input: {
        // iOS ignores touches on a view with an opacity of 0.01 or less.
        opacity: 0.02,
        color: 'transparent',
        // The text has almost no width, so a tap puts the caret after its last digit.
        fontSize: 1,
        padding: 0,
    },
})
