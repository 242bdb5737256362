import type { ReactNode } from 'react'
import { useAndroidBack } from '../../hooks/useAndroidBack'
import { ColumnsStep } from './ColumnsStep'
import { FileStep } from './FileStep'
import { ProgressStep } from './ProgressStep'
import { ResultStep } from './ResultStep'
import { ReviewStep } from './ReviewStep'
import { useImportFlow } from './useImportFlow'

export function ImportScreen(): ReactNode {
    const flow = useImportFlow()
    const { step } = flow
    useAndroidBack('draft' in step, flow.showPreviousStep)

    switch (step.name) {
        case 'file':
            return <FileStep flow={flow} />
        case 'columns':
            return <ColumnsStep flow={flow} draft={step.draft} />
        case 'review':
            return <ReviewStep flow={flow} draft={step.draft} />
        case 'importing':
        case 'syncing':
            return <ProgressStep phase={step.name} />
        case 'result':
            return <ResultStep result={step.result} />
    }
}
