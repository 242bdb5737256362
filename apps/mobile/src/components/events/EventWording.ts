import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import {
    useMembership,
    type MemberContextValue,
} from '../../context/MemberContext'
import { useDateFormat, type DateFormat } from '../../i18n/useDateFormat'
import type { Tone } from '../../theme/theme'
import type { IconName } from '../AppIcon'

/** What is needed to turn the ids and dates of an event into words. */
export interface EventWording
    extends
        Pick<MemberContextValue, 'getMemberName' | 'getSiteName'>,
        Pick<DateFormat, 'formatDate'> {
    t: TFunction
}

export interface EventDescription {
    icon: IconName
    tone: Tone
    /** The wording for a list of one item's events, such as "Returned OK". */
    shortTitle: string
    /** The wording that names the subject, such as "Jigsaw returned OK". */
    title: string
    details: string[]
}

export function useEventWording(): EventWording {
    const { t } = useTranslation()
    const { getMemberName, getSiteName } = useMembership()
    const { formatDate } = useDateFormat()
    return { t, getMemberName, getSiteName, formatDate }
}
