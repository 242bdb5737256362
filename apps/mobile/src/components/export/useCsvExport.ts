import type { IsoDate } from '@tapcrib/domain'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toFailure, type Failure } from '../../api/ApiError'
import { useMembership } from '../../context/MemberContext'
import { useServices } from '../../context/ServicesContext'
import { useLanguage } from '../../i18n/useLanguage'
import type { Directory } from '../../repositories/ItemRepository'
import { useAppDispatch } from '../../store/hooks'
import { prepareExport, type PageLoader } from '../../store/thunks/csvExport'
import type { EventWording } from '../events/EventWording'
import {
    shareCsvFile,
    type CsvColumn,
    type ExportProgress,
} from './shareCsvFile'

export interface ColumnContext extends EventWording {
    today: IsoDate
}

export interface CsvTable<Row> {
    /** Part of the file name. */
    title: string
    buildColumns: (context: ColumnContext) => CsvColumn<Row>[]
    loadPage: PageLoader<Row>
}

type ExportState =
    | { status: 'idle' }
    /** `progress` is undefined until the first page is written. */
    | { status: 'running'; progress?: ExportProgress }
    | { status: 'failed'; failure: Failure; retryExport: () => Promise<void> }

export interface CsvExport {
    state: ExportState
    /** Does nothing while another export is running. */
    startExport: <Row>(table: CsvTable<Row>) => Promise<void>
    cancelExport: () => void
}

/** Exports a table through the share sheet. Pass the result to an `ExportDialog`. */
export function useCsvExport(): CsvExport {
    const shareTable = useShareTable()
    const [state, setState] = useState<ExportState>({ status: 'idle' })
    const controllerRef = useRef<AbortController | null>(null)

    useEffect(() => () => controllerRef.current?.abort(), [])

    async function startExport<Row>(table: CsvTable<Row>): Promise<void> {
        if (controllerRef.current) {
            return
        }
        controllerRef.current = new AbortController()
        const { signal } = controllerRef.current
        setState({ status: 'running' })

        const failure = await shareTable(table, signal, (progress) => {
            if (!signal.aborted) {
                setState({ status: 'running', progress })
            }
        }).then(() => null, toFailure)

        if (!signal.aborted) {
            controllerRef.current = null
            const retryExport = (): Promise<void> => startExport(table)
            setState(
                failure
                    ? { status: 'failed', failure, retryExport }
                    : { status: 'idle' },
            )
        }
    }

    function cancelExport(): void {
        controllerRef.current?.abort()
        controllerRef.current = null
        setState({ status: 'idle' })
    }

    return { state, startExport, cancelExport }
}

type ShareTable = <Row>(
    table: CsvTable<Row>,
    signal: AbortSignal,
    onProgress: (progress: ExportProgress) => void,
) => Promise<void>

function useShareTable(): ShareTable {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const language = useLanguage()
    const { sharing } = useServices()
    const { today } = useMembership()

    function buildContext({ members, sites }: Directory): ColumnContext {
        const nameById = new Map<string | null, string>([
            ...members.map(({ id, displayName }) => [id, displayName] as const),
            ...sites.map(({ id, name }) => [id, name] as const),
        ])
        const getName = (id: string | null): string => nameById.get(id) ?? ''
        return {
            t,
            today,
            getMemberName: getName,
            getSiteName: getName,
            // Excel reads YYYY-MM-DD as a date in every locale.
            formatDate: (date) => date,
        }
    }

    return async (table, signal, onProgress) => {
        const directory = await dispatch(prepareExport())
        const columns = table.buildColumns(buildContext(directory))
        const fileName = `Tapcrib ${table.title} ${today}.csv`.replaceAll(
            ' ',
            '-',
        )
        await shareCsvFile(await sharing.createCsvFile(fileName), {
            columns,
            language,
            signal,
            loadPage: (cursor) => dispatch(table.loadPage(cursor, signal)),
            onProgress,
        })
    }
}
