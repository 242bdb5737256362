export const ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-560 -560 1120 1120">
    <rect x="-560" y="-560" width="1120" height="1120" rx="256" fill="#1058C8"/>
    <g transform="rotate(45) translate(0 12)" stroke-linecap="round" stroke-linejoin="round">
        <path fill="#FFF" stroke="#FFF" stroke-width="32"
            d="M-112-137A177 177 0 0 0-52 169V356a52 52 0 0 0 104 0V169A177 177 0 0 0 112-137V-5L0 60-112-5Z"/>
        <circle cy="-70" r="62" fill="#FFCB3D"/>
        <path fill="none" stroke="#FFCB3D" stroke-width="56"
            d="M-103-224A185 185 0 0 1 103-224 M-172-297A285 285 0 0 1 172-297"/>
    </g>
</svg>`

/** The colours and shapes are those of LOOK.md. */
export const STYLESHEET = `
:root {
    color-scheme: light dark;
    --primary: #1058c8;
    --on-primary: #fff;
    --background: #fbf8fd;
    --card: #f0f1fd;
    --text: #1b1b1f;
    --secondary-text: #444650;
    --outline: #747781;
    --danger: #a91516;
    --danger-container: #ffe5e2;
}
@media (prefers-color-scheme: dark) {
    :root {
        --primary: #b0c6ff;
        --on-primary: #002c6f;
        --background: #121316;
        --card: #1b1d26;
        --text: #e3e2e6;
        --secondary-text: #c4c6d1;
        --outline: #8e909b;
        --danger: #ffbcb3;
        --danger-container: #512925;
    }
}

* { box-sizing: border-box; }
body {
    display: flex;
    flex-direction: column;
    max-width: 40rem;
    min-height: 100svh;
    margin: 0 auto;
    padding: 16px 16px 8px;
    background: var(--background);
    color: var(--text);
    font: 1rem/1.5 system-ui, sans-serif;
    overflow-wrap: break-word;
}
header { display: flex; align-items: center; gap: 12px; font-size: 1.25rem; font-weight: 500; }
main { display: flex; flex: 1; flex-direction: column; gap: 16px; padding: 32px 0; }
footer { display: flex; flex-wrap: wrap; justify-content: center; font-size: 0.875rem; }
footer a { padding: 14px 8px; }
h1, h2, p { margin: 0; }
h1 { font-size: clamp(1.5rem, 7vw, 2rem); font-weight: 400; line-height: 1.25; }
h2 { margin-top: 16px; font-size: 1.125rem; font-weight: 600; }
p { color: var(--secondary-text); }
a { color: var(--primary); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

.hero { margin: auto 0; text-align: center; }
.hero h1 { margin: 20px 0 12px; }
.card, .alert { padding: 16px; border-radius: 16px; background: var(--card); color: var(--text); }
.card span { display: block; }
.alert { background: var(--danger-container); color: var(--danger); }

form { display: flex; flex-direction: column; gap: 8px; margin-top: 8px; }
label { font-size: 0.875rem; font-weight: 500; }
input {
    width: 100%;
    height: 56px;
    padding: 0 16px;
    border: 1px solid var(--outline);
    border-radius: 8px;
    background: none;
    color: inherit;
    font: inherit;
}
input[aria-invalid='true'] { border: 2px solid var(--danger); }
.button {
    margin-top: 8px;
    padding: 16px 24px;
    border: 0;
    border-radius: 28px;
    background: var(--primary);
    color: var(--on-primary);
    font: inherit;
    font-weight: 500;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
}
.button:hover, .button:active { opacity: 0.88; }
.button.danger { background: var(--danger); color: var(--background); }
.text-button { padding: 12px; font-weight: 500; text-align: center; text-decoration: none; }
`
