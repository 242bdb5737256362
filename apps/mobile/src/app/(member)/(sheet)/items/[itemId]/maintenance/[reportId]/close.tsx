import type { ReactNode } from 'react'
import { CloseReportSheet } from '../../../../../../../screens/maintenance/CloseReportSheet'

export default function CloseReportRoute(): ReactNode {
    return <CloseReportSheet />
}
