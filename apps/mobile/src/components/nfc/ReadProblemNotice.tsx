import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { ReadProblem } from '../../hooks/useTagReader'
import { Notice } from '../feedback/Notice'

interface ReadProblemNoticeProps {
    readonly problem: ReadProblem | null
}

export function ReadProblemNotice({
    problem,
}: ReadProblemNoticeProps): ReactNode {
    const { t } = useTranslation()

    return (
        problem && (
            <Notice
                tone="warning"
                icon="nfc-variant-off"
                title={t(`scan.problems.${problem}.title`)}
                text={t(`scan.problems.${problem}.text`)}
            />
        )
    )
}
