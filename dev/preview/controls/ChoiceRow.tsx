import type { ReactNode } from 'react'

interface ChoiceRowProps<Value> {
    readonly label: string
    readonly options: { label: string; value: Value }[]
    readonly value: Value
    readonly onChange: (value: Value) => void
}

export function ChoiceRow<Value>({
    label,
    options,
    value,
    onChange,
}: ChoiceRowProps<Value>): ReactNode {
    return (
        <div className="row" role="group" aria-label={label}>
            {label}
            <div className="segments">
                {options.map((option) => (
                    <button
                        key={option.label}
                        aria-pressed={option.value === value}
                        onClick={() => {
                            onChange(option.value)
                        }}
                    >
                        {option.label}
                    </button>
                ))}
            </div>
        </div>
    )
}
