import {
    IMPORT_FIELDS,
    normaliseSearchText,
    type ImportField,
} from '@tapcrib/domain'
import { normaliseCellText } from './cellText'

/** If several columns match a field, the one whose header is listed first is used. */
const HEADERS_BY_FIELD: Record<ImportField, string> = {
    name: `Item name, Tool name, Asset name, Equipment name, Product name, Gerätename,
        Gerätebezeichnung, Werkzeugname, Werkzeugbezeichnung, Artikelname, Artikelbezeichnung,
        Bezeichnung, Name, Title, Titel, Item, Tool, Asset, Equipment, Machine, Product, Gerät,
        Werkzeug, Maschine, Artikel, Gegenstand, Betriebsmittel, Item description,
        Tool description, Description, Beschreibung, Model name, Model, Modell`,
    category: `Category, Category name, Kategorie, Tool type, Item type, Asset type,
        Equipment type, Gerätetyp, Geräteart, Gerätegruppe, Warengruppe, Group, Gruppe, Type,
        Art, Typ`,
    serial: `Serial number, Serial no, Serial nr, Serial num, Serial, S/N, Seriennummer,
        Serien-Nr, Ser-Nr, Fabriknummer, Fabrikationsnummer`,
    siteName: `Site, Site name, Job site, Standort, Baustelle, Location, Location name,
        Current location, Default location, Einsatzort, Lagerort, Ort, Warehouse, Lager`,
    // "Tag", "Tags" and "Asset Tag" are labels or printed numbers in other products.
    tagUid: 'Tag UID, NFC UID, NFC tag UID, NFC tag ID, NFC tag, NFC ID, NFC, UID',
}

/** Headers that also occur as a name, category or site, so a data row can contain them. */
const AMBIGUOUS_HEADERS = `Item, Tool, Asset, Equipment, Machine, Product, Model, Gerät, Werkzeug,
    Maschine, Artikel, Betriebsmittel, Modell, Art, Site, Job site, Baustelle, Warehouse, Lager`

const SHELF_OR_HOMEBOX_PREFIX = /^(?:cf:|hb\.)/
const SHELF_TYPE_OR_REMARK = /, ?type:.*|\([^()]*\)/

export interface HeaderMatch {
    field: ImportField
    /** Lower is preferred. */
    rank: number
    isAmbiguous: boolean
}

function buildHeaderKey(header: string): string {
    return normaliseSearchText(normaliseCellText(header))
        .replace(SHELF_OR_HOMEBOX_PREFIX, '')
        .replace(SHELF_TYPE_OR_REMARK, '')
        .replace(/[^\p{L}\p{N}]/gu, '')
        .replaceAll('ae', 'a')
}

function parseHeaderKeys(headerList: string): string[] {
    return headerList.split(',').map(buildHeaderKey)
}

const ambiguousKeys = new Set(parseHeaderKeys(AMBIGUOUS_HEADERS))

const matchByKey = new Map<string, HeaderMatch>(
    IMPORT_FIELDS.flatMap((field) =>
        parseHeaderKeys(HEADERS_BY_FIELD[field]).map((key, rank) => [
            key,
            { field, rank, isAmbiguous: ambiguousKeys.has(key) },
        ]),
    ),
)

/** Ignores letter case, accents, spaces and punctuation. */
export function matchHeader(header: string): HeaderMatch | undefined {
    return matchByKey.get(buildHeaderKey(header))
}
