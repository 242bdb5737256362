import type { ReactNode } from 'react'
import { BatchSheet } from '../../../../screens/batch/BatchSheet'

export default function BatchRoute(): ReactNode {
    return <BatchSheet />
}
