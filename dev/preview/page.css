html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: clip;
}

body {
    font-family: Roboto, sans-serif;
    -webkit-font-smoothing: antialiased;
    -webkit-tap-highlight-color: transparent;
    text-rendering: geometricPrecision;
}

#root {
    display: flex;
}

/* A phone draws no scrollbars and no focus outlines. */
* {
    scrollbar-width: none;
}

:focus {
    outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
    padding-top: 44px !important;
    padding-bottom: 24px !important;
}
