:root {
    --page: #e6e9f0;
    --card: #fbfbff;
    --inset: #eef0f8;
    --text: #1a1b21;
    --muted: #565a66;
    --border: #c4c7d2;
    --accent: #1259c9;
    --on-accent: #fff;
    --selected: #dae2ff;
    --error: #b3261e;
    --active: #1b7f3b;
}

@media (prefers-color-scheme: dark) {
    :root {
        --page: #0b0c10;
        --card: #1b1d24;
        --inset: #272a33;
        --text: #e3e3ea;
        --muted: #a9adba;
        --border: #454955;
        --accent: #b1c5ff;
        --on-accent: #002c70;
        --selected: #2b3f70;
        --error: #ffb4ab;
        --active: #7ddb95;
    }
}

.desktop {
    position: fixed;
    inset: 0;
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 36px;
    padding: 0 20px;
    color: var(--text);
    background: var(--page);
    --phone-height: min(844px, 100vh - 44px);
}

.phone-frame {
    position: relative;
    flex: none;
    padding: 10px;
    border-radius: 48px;
    background: #16171b;
    box-shadow:
        0 0 0 2px #4a4d57,
        0 20px 50px rgb(0 0 0 / 25%);
}

.phone-frame iframe {
    display: block;
    width: 390px;
    height: var(--phone-height);
    border: 0;
    border-radius: 38px;
    outline: 3px solid #16171b;
    outline-offset: -1px;
    background: Canvas;
}

/* The front camera and the home indicator. */
.phone-frame::before,
.phone-frame::after {
    content: '';
    position: absolute;
    left: 50%;
    border-radius: 8px;
    transform: translateX(-50%);
    pointer-events: none;
}

.phone-frame::before {
    top: 24px;
    width: 16px;
    height: 16px;
    background: #000;
}

.phone-frame::after {
    bottom: 18px;
    width: 112px;
    height: 4px;
    background: var(--muted);
}

.desktop aside {
    flex: 0 1 700px;
    height: calc(var(--phone-height) + 20px);
    overflow-y: auto;
    scrollbar-width: thin;
}

.desktop h1 {
    margin: 8px 0 4px;
    font-size: 24px;
    font-weight: 500;
}

.desktop header p {
    margin: 0 0 16px;
    font-size: 14px;
    color: var(--muted);
}

.drawer-backdrop {
    position: fixed;
    inset: 0;
    background: rgb(0 0 0 / 40%);
}

.drawer {
    position: fixed;
    inset: 0 0 auto;
    max-height: 80%;
    padding: 0 12px 12px;
    border-top: 44px solid var(--page);
    border-radius: 0 0 28px 28px;
    overflow-y: auto;
    background: var(--page);
}

.drawer-handle {
    position: fixed;
    top: 0;
    left: 50%;
    height: 44px;
    border: 0;
    background: none;
    transform: translateX(-50%);
    cursor: pointer;
}

.drawer-handle > span {
    display: flex;
    align-items: center;
    gap: 2px;
    padding: 2px 6px 2px 12px;
    border-radius: 12px;
    font: 500 11px Roboto;
    color: var(--muted);
    background: var(--inset);
}

.drawer-handle:focus-visible > span {
    outline: 2px solid var(--accent);
}
