import type { ReactNode } from 'react'

interface SwitchRowProps {
    readonly label: string
    readonly isOn: boolean
    readonly onChange: (isOn: boolean) => void
}

export function SwitchRow({
    label,
    isOn,
    onChange,
}: SwitchRowProps): ReactNode {
    return (
        <label className="row">
            {label}
            <input
                type="checkbox"
                role="switch"
                checked={isOn}
                onChange={(event) => {
                    onChange(event.target.checked)
                }}
            />
        </label>
    )
}
