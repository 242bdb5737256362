import type { ReactNode } from 'react'
import { AssignItemSheet } from '../../../../../screens/assignment/AssignSheet'

export default function AssignItemRoute(): ReactNode {
    return <AssignItemSheet />
}
