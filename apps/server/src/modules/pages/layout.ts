import { isRecord, LANGUAGES, type Language } from '@tapcrib/domain'
import type { FastifyReply, FastifyRequest } from 'fastify'
import type { AppConfig } from '../../config'
import { html, type Html } from './html'
import { de } from './locales/de'
import { en } from './locales/en'

const TEXTS_BY_LANGUAGE = { en, de }

export interface PageContext {
    language: Language
    texts: typeof en
    config: AppConfig
}

export interface WebPage {
    title: string
    content: Html
}

export type PageBuilder = (context: PageContext) => WebPage

export function sendPage(
    reply: FastifyReply,
    buildPage: PageBuilder,
): FastifyReply {
    const language = selectLanguage(reply.request)
    const context = {
        language,
        texts: TEXTS_BY_LANGUAGE[language],
        config: reply.server.dependencies.config,
    }
    return reply
        .type('text/html; charset=utf-8')
        .send(renderDocument(context, buildPage(context)).markup)
}

export function renderOperator({
    texts,
    config,
}: PageContext): Html | undefined {
    const lines = [config.operatorName, config.operatorContact].filter(Boolean)
    if (lines.length === 0) {
        return undefined
    }
    return html`<p class="card">
        <strong>${texts.operator}</strong>
        ${lines.map((line) => html`<span>${line}</span>`)}
    </p>`
}

/** The `lang` query parameter takes precedence over `Accept-Language`. */
export function selectLanguage(request: FastifyRequest): Language {
    const findLanguage = (code: unknown): Language | undefined =>
        LANGUAGES.find((language) => language === code)
    return (
        findLanguage(isRecord(request.query) && request.query.lang) ??
        findLanguage(request.accepts().language(...LANGUAGES)) ??
        'en'
    )
}

function renderDocument(
    { language, texts }: PageContext,
    { title, content }: WebPage,
): Html {
    const otherLanguages = LANGUAGES.filter((code) => code !== language)
    return html`<!doctype html>
        <html lang="${language}">
            <head>
                <meta charset="utf-8" />
                <meta
                    name="viewport"
                    content="width=device-width, initial-scale=1"
                />
                <title>${title} · Tapcrib</title>
                <link rel="icon" href="/assets/icon.svg" />
                <link rel="stylesheet" href="/assets/pages.css" />
            </head>
            <body>
                <header>
                    <img src="/assets/icon.svg" width="36" height="36" alt="" />
                    Tapcrib
                </header>
                <main>${content}</main>
                <footer>
                    <a href="/privacy?lang=${language}">${texts.privacyLink}</a>
                    <a href="/delete-account?lang=${language}"
                        >${texts.deletionLink}</a
                    >
                    ${otherLanguages.map(renderLanguageLink)}
                </footer>
            </body>
        </html>`
}

function renderLanguageLink(language: Language): Html {
    const { languageName } = TEXTS_BY_LANGUAGE[language]
    return html`<a href="?lang=${language}" lang="${language}">
        ${languageName}
    </a>`
}
