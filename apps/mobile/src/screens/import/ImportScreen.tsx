import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import type { ReactNode } from 'react'
import { ColumnsStep } from './ColumnsStep'
import { FileStep } from './FileStep'
import { ProgressStep } from './ProgressStep'
import { ResultStep } from './ResultStep'
import { ReviewStep } from './ReviewStep'
import { useImportFlow } from './useImportFlow'

/** Android back and the header's button dispatch GO_BACK, and the iOS gesture POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP']

export function ImportScreen(): ReactNode {
    const navigation = useNavigation()
    const flow = useImportFlow()
    const { step } = flow

    usePreventRemove('draft' in step, ({ data: { action } }) => {
        if (BACK_ACTION_TYPES.includes(action.type)) {
            flow.showPreviousStep()
        } else {
            navigation.dispatch(action)
        }
    })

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
