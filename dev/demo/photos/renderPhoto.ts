import { readFile } from 'node:fs/promises'
import sharp from 'sharp'

/** Each colour of a tool's housing has a wall and a floor that contrast with it. */
const PALETTES = {
    yellow: { tool: '#f5b81c', wall: '#cfdeea', floor: '#b3c6d6' },
    red: { tool: '#d9342b', wall: '#f0e4d3', floor: '#dcc7aa' },
    blue: { tool: '#1f66b8', wall: '#f3e6c8', floor: '#e0cba0' },
    teal: { tool: '#0f929b', wall: '#f1dfd8', floor: '#ddc2b7' },
    orange: { tool: '#f0741f', wall: '#d3e5df', floor: '#b4cfc6' },
    green: { tool: '#5aa832', wall: '#e1e0ee', floor: '#c6c5db' },
}

const MARKER = `<g fill="none"><circle r="14" stroke="#fff" stroke-width="2.4"/><circle r="14" stroke="#f0281e" stroke-width="1.2"/></g>`

/** Drawn around the origin, which is the centre of a close-up. */
const DAMAGE_MARKS = {
    crack: `<path d="M-6-6l4 3l-1 3l5 1l1 3l4 2l-5-1l-1-3l-5.5-1l1-3.5z" transform="scale(.7)" fill="#fff"/>`,
    leak: `<path d="M-5-6q5-3 10 0q1 4-2 5v4q-1 2-2 0v-3h-2v7q-1.2 2-2.4 0v-8q-2-1-1.6-5zM2 6q3 4 0 4.5q-3-.5 0-4.5z" fill="#c98a1b"/>`,
    scorch: `<radialGradient id="soot"><stop offset=".2" stop-color="#1c120a"/><stop offset="1" stop-color="#5a3410" stop-opacity="0"/></radialGradient>
        <ellipse cy="2" rx="12" ry="9" fill="url(#soot)"/>
        <path d="M-4 1q-2-2 0-4t0-4M0 0q-2-2 0-5t0-5M4 1q-2-2 0-4t0-4" fill="none" stroke="#fff" stroke-linecap="round"/>`,
}

export interface PhotoScene {
    /** A file name in `drawings`. A drawing is 100 x 100, stands on y = 96 and has its housing in `currentColor`. */
    drawing: string
    color: keyof typeof PALETTES
    closeUp?: { x: number; y: number; damage?: keyof typeof DAMAGE_MARKS }
}

/** Returns a 3:2 JPEG whose subject also fits a square and a 16:9 crop. */
export async function renderPhoto({
    drawing,
    color,
    closeUp,
}: PhotoScene): Promise<Buffer> {
    const { tool, wall, floor } = PALETTES[color]
    const toolSvg = await readFile(
        new URL(`drawings/${drawing}.svg`, import.meta.url),
        'utf8',
    )
    const viewBox = closeUp
        ? `${closeUp.x - 39} ${closeUp.y - 26} 78 52`
        : '-46 -13 192 128'
    const damageSvg = closeUp?.damage
        ? `<g transform="translate(${closeUp.x} ${closeUp.y})">${DAMAGE_MARKS[closeUp.damage]}${MARKER}</g>`
        : ''
    const svg = `
        <svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" viewBox="${viewBox}" color="${tool}">
            <rect x="-50" y="-30" width="200" height="160" fill="${wall}"/>
            <circle cx="50" cy="52" r="56" fill="#fff" fill-opacity=".4"/>
            <rect x="-50" y="86" width="200" height="50" fill="${floor}"/>
            <ellipse cx="50" cy="96" rx="52" ry="3.5" fill-opacity=".14"/>
            ${toolSvg}${damageSvg}
        </svg>`
    return sharp(Buffer.from(svg))
        .jpeg({ quality: 95, optimiseCoding: false })
        .toBuffer()
}
