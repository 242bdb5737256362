// read-excel-file reports neither a sheet's state nor its file, and returns no data for a chart sheet.
import { posix } from 'node:path'

/** Returns the XML of each sheet in workbook order, or undefined for a hidden sheet or a chart sheet. */
export function listVisibleSheetXml(
    xmlByPath: Map<string, string>,
): (string | undefined)[] {
    const relationshipTags =
        xmlByPath
            .get('xl/_rels/workbook.xml.rels')
            ?.match(/<(?:\w+:)?Relationship\s[^<]*/g) ?? []
    const targetById = new Map(
        relationshipTags
            .filter((tag) => readAttribute(tag, 'Type').endsWith('/worksheet'))
            .map((tag) => [
                readAttribute(tag, 'Id'),
                readAttribute(tag, 'Target'),
            ]),
    )
    const sheetTags =
        xmlByPath.get('xl/workbook.xml')?.match(/<(?:\w+:)?sheet\s[^<]*/g) ?? []
    return sheetTags.map((tag) => {
        const target = targetById.get(readAttribute(tag, 'id'))
        const isHidden = /hidden/i.test(readAttribute(tag, 'state'))
        return target && !isHidden
            ? xmlByPath.get(posix.resolve('/xl', target).slice(1))
            : undefined
    })
}

/** Ignores a namespace prefix. Returns an empty string if `tag` lacks the attribute. */
function readAttribute(tag: string, name: string): string {
    return new RegExp(`[\\s:]${name}\\s*=\\s*["']([^"']*)`).exec(tag)?.[1] ?? ''
}
