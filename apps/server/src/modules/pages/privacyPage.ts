import { buildPrivacyPolicy } from '@tapcrib/domain'
import { html } from './html'
import { renderOperator, type PageContext, type WebPage } from './layout'

export function buildPrivacyPage(
    context: PageContext,
    serverHost: string,
): WebPage {
    const { title, summary, sections } = buildPrivacyPolicy(
        context.language,
        serverHost,
    )
    const body = sections.flatMap(({ heading, paragraphs }) => [
        html`<h2>${heading}</h2>`,
        ...paragraphs.map((paragraph) => html`<p>${paragraph}</p>`),
    ])
    return {
        title,
        content: html`
            <h1>${title}</h1>
            <p>${summary}</p>
            ${renderOperator(context)} ${body}
        `,
    }
}
