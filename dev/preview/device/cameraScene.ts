/** Successive shots use these in turn, so that their photos differ. */
const VIEWPOINTS = [
    'rotate(-8)',
    'rotate(12) scale(1.7) translate(110 130)',
    'rotate(-24) scale(1.5) translate(-60 -120)',
    'rotate(28) scale(0.85)',
    'rotate(4) scale(2) translate(-90 140)',
    'rotate(-50) scale(1.1)',
]

const WORKBENCH = `
    <pattern id="boards" width="1400" height="260" patternUnits="userSpaceOnUse">
        <rect width="1400" height="260" fill="#b58a5a"/>
        <path d="M0 40q350-22 700 0t700 0M0 96q350 26 700 0t700 0M0 150q350-14 700 0t700 0M0 212q350 18 700 0t700 0"
            fill="none" stroke="#9c7245" stroke-width="4" opacity="0.6"/>
        <rect width="1400" height="7" fill="#5e4226"/>
    </pattern>
    <rect x="-1200" y="-1200" width="2400" height="2400" fill="url(#boards)"/>
    <path d="M-190 150l70 40m-78-26l16-28M-130 270l76-22m-80 7l8 30" stroke="#5b6068" stroke-width="9" stroke-linecap="round"/>`

const DRILL = `
    <path d="M-160-165H240v125H165l35 200h45v110H10V160h75L45-40h-205z" stroke="#000" stroke-width="24" stroke-linejoin="round" opacity="0.2"/>
    <rect x="-270" y="-139" width="100" height="14" rx="5" fill="#c3c8cf"/>
    <path d="M-255-139l10 14m10-14l10 14m10-14l10 14" stroke="#70767e" stroke-width="4"/>
    <path d="M-185-156l30-16h60v80h-60l-30-16z" fill="#24262a"/>
    <rect x="-100" y="-184" width="64" height="104" rx="12" fill="#41454c"/>
    <path d="M-84-176v88m16-88v88m16-88v88" stroke="#24262a" stroke-width="5"/>
    <rect x="2" y="-62" width="50" height="56" rx="14" fill="#24262a"/>
    <path d="M30-80h112l42 240H76z" fill="#e3a812"/>
    <path d="M104-50h43l33 190h-46z" fill="#2d3035"/>
    <rect x="-42" y="-200" width="270" height="136" rx="44" fill="#f2b91c"/>
    <path d="M176-200h8a44 44 0 0 1 44 44v48a44 44 0 0 1-44 44h-8z" fill="#2d3035"/>
    <path d="M-6-184h160" stroke="#ffe08a" stroke-width="8" stroke-linecap="round"/>
    <path d="M122-154h36m-36 20h36m-36 20h36" stroke="#6b5009" stroke-width="7" stroke-linecap="round"/>
    <circle cx="52" cy="-128" r="36" fill="#fafafa"/>
    <path d="M38-138q7 10 0 20m11-28q12 18 0 36m11-42q16 24 0 48" fill="none" stroke="#1259c9" stroke-width="5" stroke-linecap="round"/>
    <rect x="12" y="142" width="206" height="44" rx="16" fill="#f2b91c"/>
    <rect x="-4" y="176" width="234" height="78" rx="14" fill="#24262a"/>
    <path d="M22 215h76" stroke="#5ed17a" stroke-width="10" stroke-dasharray="20 8"/>`

/** Returns an SVG data URI of a tagged drill on a workbench, with a phone photo's size. */
export function drawCameraScene(shotIndex: number, isTorchOn: boolean): string {
    const viewpoint = VIEWPOINTS[shotIndex % VIEWPOINTS.length] ?? ''
    const svg = `
        <svg xmlns="http://www.w3.org/2000/svg" width="3000" height="4000" viewBox="-450 -600 900 1200">
            <g transform="${viewpoint}">${WORKBENCH}${DRILL}</g>
            <radialGradient id="light" r="0.75">
                <stop stop-color="#fff" stop-opacity="${isTorchOn ? 0.35 : 0}"/>
                <stop offset="0.5" stop-opacity="${isTorchOn ? 0 : 0.1}"/>
                <stop offset="1" stop-opacity="0.55"/>
            </radialGradient>
            <rect x="-450" y="-600" width="900" height="1200" fill="url(#light)"/>
        </svg>`
    return `data:image/svg+xml;base64,${btoa(svg)}`
}
