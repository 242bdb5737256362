import type { ReactNode } from 'react'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import type { IconName } from '../AppIcon'
import { FilterChip } from './FilterChip'
import { OptionSheet, type SelectProps } from './OptionSheet'

interface SelectChipProps<Value> extends SelectProps<Value | undefined> {
    /** The option that clears the filter. */
    readonly allLabel: string
    /** With an icon, the chip always names its value and is never highlighted. */
    readonly icon?: IconName
}

/** A filter chip that opens a list of options. The value undefined means no filter. */
export function SelectChip<Value extends string>({
    label,
    allLabel,
    icon,
    options,
    value,
    onChange,
}: SelectChipProps<Value>): ReactNode {
    const isNarrow = useIsNarrow()
    const sheet = useDisclosure()
    const valueLabel = options.find((option) => option.value === value)?.label

    return (
        <>
            <FilterChip
                label={valueLabel ?? (icon ? allLabel : label)}
                accessibilityLabel={`${label}: ${valueLabel ?? allLabel}`}
                icon={isNarrow ? undefined : icon}
                isSelected={!icon && value !== undefined}
                hasDropdown
                onPress={sheet.onOpen}
            />
            {sheet.isOpen && (
                <OptionSheet
                    label={label}
                    options={[
                        { value: undefined, label: allLabel },
                        ...options,
                    ]}
                    value={value}
                    onChange={onChange}
                    onDismiss={sheet.onClose}
                />
            )}
        </>
    )
}
