const SCRIPT_PATH_PATTERN = /<script src="([^"]+)"/

/** Metro builds a bundle on its first request, which would otherwise be the browser's. */
export async function buildPreview(previewUrl: string): Promise<void> {
    const page = await fetch(previewUrl)
    const scriptPath = SCRIPT_PATH_PATTERN.exec(await page.text())?.[1]
    if (scriptPath) {
        const bundle = await fetch(new URL(scriptPath, previewUrl))
        await bundle.arrayBuffer()
    }
}
