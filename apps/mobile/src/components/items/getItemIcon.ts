import { normaliseSearchText, type Item } from '@tapcrib/domain'
import type { IconName } from '../AppIcon'

/** English and German keywords in normalised form. The first match wins. */
const ICON_PATTERNS: [IconName, RegExp][] = [
    ['vacuum-outline', /vacuum|extractor|sauger|cleaning|reinig/],
    ['circular-saw', /saw|sage/],
    ['saw-blade', /grinder|cutter|sander|schleif|schneider/],
    ['ladder', /ladder|scaffold|tower|access|leiter|gerust/],
    ['generator-portable', /generator|stromerzeuger|aggregat/],
    ['spirit-level', /level|wasserwaage|nivell/],
    ['meter-electric-outline', /tester|multimeter|detector|prufer|prufgerat/],
    ['tape-measure', /measur|distance|survey|mess|massband/],
    [
        'power-plug-outline',
        /cable|transformer|electrical|kabel|verteiler|elektrik/,
    ],
    ['battery-charging', /battery|charger|ladegerat/],
    ['spotlight-beam', /light|lamp|strahler|leuchte/],
    ['hard-hat', /safety|harness|helmet|schutz|helm|gurt/],
    ['pump', /pump|compressor|kompressor/],
    ['fan', /\bfan\b|dehumidifier|dryer|heater|trockner|heiz|lufter/],
    ['pipe-wrench', /pipe|plumb|rohr|sanitar/],
    ['format-paint', /paint|spray|maler/],
    ['wheel-barrow', /barrow|mixer|karre|mischer/],
    ['dolly', /trolley|pallet|hoist|lift|wagen/],
    ['truck-trailer', /trailer|\bvan\b|vehicle|anhanger|fahrzeug/],
    [
        'excavator',
        /excavator|compactor|rammer|plant|bagger|ruttel|stampfer|baumaschine/,
    ],
    ['screwdriver', /drill|driver|schraub/],
    ['wrench-outline', /wrench|spanner|schlussel|hand tool|handwerkzeug/],
    ['hammer-screwdriver', /hammer|breaker|power tool|bohr/],
]

/** What follows these words is an accessory or a purpose, not the item itself. */
const QUALIFIER_PATTERN = / (?:with|for|mit|fur) /

/** Returns the icon that represents an item without a photo. */
export function getItemIcon({
    name,
    category,
}: Pick<Item, 'name' | 'category'>): IconName {
    return findIcon(name) ?? findIcon(category) ?? 'tools'
}

function findIcon(text: string): IconName | undefined {
    const [searchText = ''] = normaliseSearchText(text).split(QUALIFIER_PATTERN)
    return ICON_PATTERNS.find(([, pattern]) => pattern.test(searchText))?.[0]
}
