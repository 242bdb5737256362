import type { Item } from './records/item'

const COMBINING_MARKS = /[\u0300-\u036f]/g

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    ς: 'σ',
}

/** Removes letter case, accents and repeated white space from `text`. */
export function normaliseSearchText(text: string): string {
    return text
        .normalize('NFD')
        .replace(COMBINING_MARKS, '')
        .toLowerCase()
        .replace(/[^ -~]/g, (letter) => BASE_LETTERS[letter] ?? letter)
        .replace(/\s+/g, ' ')
        .trim()
}

export function splitSearchWords(search: string): string[] {
    return normaliseSearchText(search).split(' ').filter(Boolean)
}

/**
 * Returns the text that is stored with `item` for searching. An item matches
 * if every search word occurs in this text or in its holder's normalised name.
 */
export function buildItemSearchText(
    item: Pick<Item, 'name' | 'category' | 'serial'>,
): string {
    return normaliseSearchText(
        `${item.name} ${item.category} ${item.serial ?? ''}`,
    )
}

/** Returns true if every word of `search` occurs in `text`, in any order. */
export function isSearchMatch(text: string, search: string): boolean {
    const searchText = normaliseSearchText(text)
    return splitSearchWords(search).every((word) => searchText.includes(word))
}

/** Lists sort by this key in byte order and then by id, in PostgreSQL and SQLite alike. */
export function buildSortKey(name: string): string {
    return normaliseSearchText(name)
}
