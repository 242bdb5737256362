import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'
import { ListRow, type ListRowProps } from '../layout/ListRow'

interface SwitchRowProps extends Pick<
    ListRowProps,
    'title' | 'subtitle' | 'leading'
> {
    readonly isOn: boolean
    readonly onChange: (isOn: boolean) => unknown
}

/** The whole row is the switch's press target. */
export function SwitchRow({
    isOn,
    onChange,
    ...rowProps
}: SwitchRowProps): ReactNode {
    return (
        <ListRow
            {...rowProps}
            role="switch"
            isChecked={isOn}
            onPress={() => onChange(!isOn)}
            trailing={
                <View aria-hidden style={styles.indicator}>
                    <Switch value={isOn} />
                </View>
            }
        />
    )
}

const styles = StyleSheet.create({
    indicator: { pointerEvents: 'none' },
})
