import type { ReactNode } from 'react'
import { Icon, type IconProps } from './Icon'

interface SectionProps {
    readonly icon: IconProps['name']
    readonly title: string
    readonly children: ReactNode
}

export function Section({ icon, title, children }: SectionProps): ReactNode {
    return (
        <section aria-label={title}>
            <h2>
                <Icon name={icon} />
                {title}
            </h2>
            {children}
        </section>
    )
}
