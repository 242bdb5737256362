import type { ReactNode } from 'react'
import { ExtendSheet } from '../../../../../screens/assignment/ExtendSheet'

export default function ExtendRoute(): ReactNode {
    return <ExtendSheet />
}
