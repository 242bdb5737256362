import type { ReactNode } from 'react'
import { ReturnSheet } from '../../../../../screens/assignment/ReturnSheet'

export default function ReturnRoute(): ReactNode {
    return <ReturnSheet />
}
