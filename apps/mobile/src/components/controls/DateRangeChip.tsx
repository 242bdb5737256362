import { addCalendarDays, type IsoDate } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useMembership } from '../../context/MemberContext'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useDateFormat } from '../../i18n/useDateFormat'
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

/** Both dates are included. */
export interface DateRange {
    fromDate: IsoDate
    toDate: IsoDate
}

interface DateRangeChipProps {
    /** Undefined means any date. */
    readonly range: DateRange | undefined
    readonly onChange: (range: DateRange) => void
    /** Adds the option "Any date". */
    readonly onClear?: () => void
}

export function DateRangeChip(props: DateRangeChipProps): ReactNode {
    const { t } = useTranslation()
    const { formatDate } = useDateFormat()
    const sheet = useDisclosure()
    const { range, onClear } = props
    const rangeLabel =
        range &&
        [...new Set([range.fromDate, range.toDate])]
            .map((date) => formatDate(date))
            .join(' – ')

    return (
        <>
            <FilterChip
                label={rangeLabel ?? t('common.dateRange.label')}
                accessibilityLabel={`${t('common.dateRange.label')}: ${rangeLabel ?? t('common.dateRange.any')}`}
                icon={range && 'calendar-outline'}
                isSelected={range !== undefined && onClear !== undefined}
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
    range,
    onChange,
    onClear,
    onDismiss,
}: DateRangeSheetProps): ReactNode {
    const { t } = useTranslation()
    const { today } = useMembership()
    const { formatDate } = useDateFormat()
    const [customRange, setCustomRange] = useState(
        range ?? { fromDate: today, toDate: today },
    )
    const [editedEnd, setEditedEnd] = useState<keyof DateRange | null>(null)

    function applyRange(newRange: DateRange): void {
        onDismiss()
        onChange(newRange)
    }

    return (
        <ModalSheet
            title={t('common.dateRange.label')}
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
                {onClear && (
                    <RadioRow
                        title={t('common.dateRange.any')}
                        isChecked={range === undefined}
                        onPress={() => {
                            onDismiss()
                            onClear()
                        }}
                    />
                )}
                {PRESET_DAY_COUNTS.map((dayCount) => {
                    const fromDate = addCalendarDays(today, 1 - dayCount)
                    return (
                        <RadioRow
                            key={dayCount}
                            title={t('common.dateRange.lastDays', {
                                count: dayCount,
                            })}
                            isChecked={
                                range?.fromDate === fromDate &&
                                range.toDate === today
                            }
                            onPress={() => {
                                applyRange({ fromDate, toDate: today })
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
                    minDate={
                        editedEnd === 'toDate'
                            ? customRange.fromDate
                            : undefined
                    }
                    maxDate={
                        editedEnd === 'fromDate' ? customRange.toDate : today
                    }
                    onPick={(date) => {
                        setCustomRange({ ...customRange, [editedEnd]: date })
                        setEditedEnd(null)
                    }}
                    onDismiss={() => {
                        setEditedEnd(null)
                    }}
                />
            )}
        </ModalSheet>
    )
}
