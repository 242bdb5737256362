.panel {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
    align-items: start;
    gap: 12px;
    font-size: 14px;
    line-height: 20px;
    color: var(--text);
}

.panel-column,
.panel section,
.panel fieldset {
    display: flex;
    flex-direction: column;
    gap: 12px;
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
}

.panel section {
    padding: 16px;
    border-radius: 16px;
    background: var(--card);
}

.panel h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    margin: 0;
    font-size: 14px;
    font-weight: 500;
    color: var(--accent);
}

.panel p {
    margin: 0;
    white-space: pre-line;
    overflow-wrap: anywhere;
}

.panel small {
    display: block;
    font-size: 12px;
    font-weight: 400;
    line-height: 16px;
    color: var(--muted);
}

.panel [role='alert'] {
    color: var(--error);
}

.panel :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: -2px;
}

.panel button {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: center;
    gap: 0 6px;
    min-height: 36px;
    padding: 0 10px;
    border: 1px solid var(--border);
    border-radius: 8px;
    font: inherit;
    font-weight: 500;
    color: inherit;
    background: none;
    cursor: pointer;
}

.panel button:hover {
    background: var(--inset);
}

.panel button:active,
.panel button[aria-pressed='true'] {
    background: var(--selected);
}

.panel button.primary {
    border-color: transparent;
    color: var(--on-accent);
    background: var(--accent);
}

.panel button:disabled {
    opacity: 0.5;
    cursor: not-allowed;
}

.panel .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 32px;
}

.panel .inset {
    padding: 10px 12px;
    border-radius: 12px;
    background: var(--inset);
}

.panel .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

.panel .logins {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 8px;
}

.panel .code {
    font-size: 22px;
    font-weight: 500;
    letter-spacing: 2px;
    user-select: all;
}

.panel .segments {
    display: flex;
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 8px;
}

.panel .segments button {
    min-height: 30px;
    padding: 0 12px;
    border: 0;
    border-radius: 0;
}

.panel .list {
    display: flex;
    flex-direction: column;
    max-height: 252px;
    overflow-y: auto;
    scrollbar-width: thin;
}

.panel .list:empty {
    display: none;
}

.panel .list button {
    justify-content: space-between;
    border: 0;
    font-weight: 400;
    text-align: left;
}

.panel .logins button,
.panel .reminders button {
    flex-direction: column;
    align-items: start;
    padding: 8px 12px;
}

.panel .reader-status::before {
    content: '';
    display: inline-block;
    width: 8px;
    height: 8px;
    margin: 0 13px 0 5px;
    border-radius: 50%;
    background: var(--border);
}

.panel .reader-status[data-active='true']::before {
    background: var(--active);
}

.panel input[type='search'] {
    height: 38px;
    padding: 0 14px;
    border: 0;
    border-radius: 19px;
    font: inherit;
    color: inherit;
    background: var(--inset);
}

.panel input::placeholder {
    color: var(--muted);
}

.panel [role='switch'] {
    width: 44px;
    height: 26px;
    margin: 0;
    border-radius: 13px;
    appearance: none;
    background: radial-gradient(circle, var(--card) 9px, transparent 10px)
        left / 26px no-repeat var(--muted);
    transition: background-position 0.15s;
    cursor: pointer;
}

.panel [role='switch']:checked {
    background-color: var(--accent);
    background-position: right;
}
