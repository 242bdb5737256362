import {
    addCalendarDays,
    countDaysBetween,
    getLatestDueDate,
    type IsoDate,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChipRow } from '../../components/controls/ChipRow'
import { DatePickerDialog } from '../../components/controls/DatePickerDialog'
import { FilterChip } from '../../components/controls/FilterChip'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { useMembership } from '../../context/MemberContext'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useDateFormat } from '../../i18n/useDateFormat'

const PRESETS = [
    { dayCount: 0, labelKey: 'common.today' },
    { dayCount: 1, labelKey: 'common.tomorrow' },
    { dayCount: 7, labelKey: 'assignment.oneWeek' },
] as const

interface DueDateFieldProps {
    readonly dueAt: IsoDate
    readonly onChange: (dueAt: IsoDate) => void
}

export function DueDateField({
    dueAt,
    onChange,
}: DueDateFieldProps): ReactNode {
    const { t } = useTranslation()
    const { today } = useMembership()
    const { formatDate } = useDateFormat()
    const picker = useDisclosure()
    const hasIcons = !useIsNarrow()
    const selectedPreset = PRESETS.find(
        ({ dayCount }) => dayCount === countDaysBetween(today, dueAt),
    )

    return (
        <View>
            <SectionHeader
                title={t('items.due.heading', {
                    date: formatDate(dueAt, 'long'),
                })}
            />
            <ChipRow>
                {PRESETS.map((preset) => (
                    <FilterChip
                        key={preset.dayCount}
                        label={t(preset.labelKey)}
                        icon={
                            hasIcons && preset === selectedPreset
                                ? 'check'
                                : undefined
                        }
                        isSelected={preset === selectedPreset}
                        onPress={() => {
                            onChange(addCalendarDays(today, preset.dayCount))
                        }}
                    />
                ))}
                <FilterChip
                    label={t('assignment.pickDate')}
                    icon={hasIcons ? 'calendar-outline' : undefined}
                    iconTone="muted"
                    isSelected={!selectedPreset}
                    onPress={picker.onOpen}
                />
            </ChipRow>
            {picker.isOpen && (
                <DatePickerDialog
                    value={dueAt}
                    minDate={today}
                    maxDate={getLatestDueDate(today)}
                    onPick={(date) => {
                        picker.onClose()
                        onChange(date)
                    }}
                    onDismiss={picker.onClose}
                />
            )}
        </View>
    )
}
