import escapeHtml from 'escape-html'

export interface Html {
    markup: string
}

type Content = string | Html | Html[] | undefined

/** A template tag that escapes each interpolated string. Prettier formats templates with this name. */
export function html(
    literals: TemplateStringsArray,
    ...values: Content[]
): Html {
    return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) }
}

function toMarkup(content: Content = ''): string {
    if (Array.isArray(content)) {
        return content.map(toMarkup).join('')
    }
    return typeof content === 'string' ? escapeHtml(content) : content.markup
}
