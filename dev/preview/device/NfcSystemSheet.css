.nfc-backdrop {
    position: fixed;
    inset: 0;
    display: grid;
    align-items: end;
    padding: 6px;
    background: rgb(0 0 0 / 40%);
}

.nfc-sheet {
    display: grid;
    justify-items: center;
    gap: 22px;
    padding: 28px 32px 32px;
    border-radius: 36px;
    text-align: center;
    color: CanvasText;
    background: Canvas;
}

.nfc-sheet h2 {
    margin: 0;
    font-size: 26px;
    font-weight: 400;
    opacity: 0.65;
}

.nfc-sheet p {
    margin: 0;
    font-size: 15px;
    white-space: pre-line;
}

.nfc-symbol {
    display: grid;
    place-items: center;
    width: 104px;
    height: 104px;
    border: 5px solid #0a7aff;
    border-radius: 50%;
}

.nfc-sheet button {
    width: 100%;
    height: 50px;
    border: 0;
    border-radius: 12px;
    font: 500 17px Roboto;
    color: inherit;
    background: rgb(120 120 128 / 24%);
    cursor: pointer;
}
