import { getLastDays, type DateRange, type IsoDate } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useMembership } from '../../context/MemberContext'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useDateFormat } from '../../i18n/useDateFormat'
import { useDateRangeFormat } from '../../i18n/useDateRangeFormat'
import type { IconName } from '../AppIcon'
import { ActionBar } from '../layout/ActionBar'
import { ModalSheet } from '../layout/ModalSheet'
import { PageBlock } from '../layout/PageBlock'
import { SectionHeader } from '../layout/SectionHeader'
import { ActionButton } from './ActionButton'
import { ChipRow } from './ChipRow'
import { DatePickerDialog } from './DatePickerDialog'
import { FilterChip } from './FilterChip'
import { RadioRow } from './RadioRow'

const PRESET_DAY_COUNTS = [1, 7, 30, 90, 365]

interface DateRangeChipProps {
    readonly label: string
    /** The option that clears the range. */
    readonly allLabel: string
    /** With an icon, the chip always names its value and is never highlighted. */
    readonly icon?: IconName
    /** Undefined means any date. */
    readonly range: DateRange | undefined
    readonly onChange: (range: DateRange | undefined) => void
}

export function DateRangeChip(props: DateRangeChipProps): ReactNode {
    const formatRange = useDateRangeFormat()
    const sheet = useDisclosure()
    const { label, allLabel, icon, range } = props
    const rangeLabel = range && formatRange(range)

    return (
        <>
            <FilterChip
                label={rangeLabel ?? (icon ? allLabel : label)}
                accessibilityLabel={`${label}: ${rangeLabel ?? allLabel}`}
                icon={icon}
                isSelected={!icon && range !== undefined}
                hasDropdown
                onPress={sheet.onOpen}
            />
            {sheet.isOpen && (
                <DateRangeSheet {...props} onDismiss={sheet.onClose} />
            )}
        </>
    )
}

interface DateRangeSheetProps extends DateRangeChipProps {
    readonly onDismiss: () => void
}

function DateRangeSheet({
    label,
    allLabel,
    range,
    onChange,
    onDismiss,
}: DateRangeSheetProps): ReactNode {
    const { t } = useTranslation()
    const { today } = useMembership()
    const { formatDate } = useDateFormat()
    const [customRange, setCustomRange] = useState(
        range ?? { fromDate: today, toDate: today },
    )
    const [editedEnd, setEditedEnd] = useState<keyof DateRange | null>(null)

    function applyRange(newRange?: DateRange): void {
        onDismiss()
        onChange(newRange)
    }

    /** Moves the other end too if `date` passes it. */
    function pickDate(end: keyof DateRange, date: IsoDate): void {
        const newRange = { ...customRange, [end]: date }
        const isOrdered = newRange.fromDate <= newRange.toDate
        setCustomRange(isOrdered ? newRange : { fromDate: date, toDate: date })
        setEditedEnd(null)
    }

    return (
        <ModalSheet
            title={label}
            onDismiss={onDismiss}
            footer={
                <ActionBar>
                    <ActionButton
                        label={t('common.dateRange.apply')}
                        onPress={() => {
                            applyRange(customRange)
                        }}
                    />
                </ActionBar>
            }
        >
            <ScrollView>
                <RadioRow
                    title={allLabel}
                    isChecked={range === undefined}
                    onPress={() => {
                        applyRange()
                    }}
                />
                {PRESET_DAY_COUNTS.map((dayCount) => {
                    const preset = getLastDays(dayCount, today)
                    return (
                        <RadioRow
                            key={dayCount}
                            title={t('common.dateRange.lastDays', {
                                count: dayCount,
                            })}
                            isChecked={
                                range?.fromDate === preset.fromDate &&
                                range.toDate === preset.toDate
                            }
                            onPress={() => {
                                applyRange(preset)
                            }}
                        />
                    )
                })}
                <SectionHeader title={t('common.dateRange.custom')} />
                <PageBlock>
                    <ChipRow layout="wrap">
                        {(['fromDate', 'toDate'] as const).map((end) => (
                            <FilterChip
                                key={end}
                                icon="calendar-outline"
                                label={t(`common.dateRange.${end}`, {
                                    date: formatDate(customRange[end]),
                                })}
                                onPress={() => {
                                    setEditedEnd(end)
                                }}
                            />
                        ))}
                    </ChipRow>
                </PageBlock>
            </ScrollView>
            {editedEnd && (
                <DatePickerDialog
                    value={customRange[editedEnd]}
                    maxDate={today}
                    onPick={(date) => {
                        pickDate(editedEnd, date)
                    }}
                    onDismiss={() => {
                        setEditedEnd(null)
                    }}
                />
            )}
        </ModalSheet>
    )
}
