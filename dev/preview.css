@font-face {
    font-family: Inter-Regular;
    src: url('/fonts/Inter-Regular.ttf');
}
@font-face {
    font-family: Inter-Medium;
    src: url('/fonts/Inter-Medium.ttf');
}
@font-face {
    font-family: Inter-SemiBold;
    src: url('/fonts/Inter-SemiBold.ttf');
}
@font-face {
    font-family: Inter-Bold;
    src: url('/fonts/Inter-Bold.ttf');
}
@font-face {
    font-family: Feather;
    src: url('/fonts/Feather.ttf');
}

:root {
    color-scheme: light dark;
    --surface: light-dark(#fff, #252b37);
    --outline: light-dark(#d0d5dd, #3b4354);
}

body {
    margin: 0;
    background: light-dark(#dde1e8, #05070d);
    color: light-dark(#101828, #f5f5f6);
    font: 14px/20px Inter-Regular;
}
h1,
h2,
strong {
    margin: 0;
    font: 14px/20px Inter-SemiBold;
}
#root {
    display: flex;
    min-height: 100dvh;
    align-items: center;
    justify-content: center;
    gap: 32px;
}
.phone {
    position: relative;
    display: flex;
    flex-direction: column;
    overflow: clip;
}
.phone.framed {
    border-radius: 44px;
    box-shadow: 0 12px 40px rgb(16 24 40 / 25%);
}

/* Navigators hide screens with `display: none`, where FlashList measures no height and mounts every row. */
.phone [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}

/* The app draws its own focus outline. */
.phone input,
.phone textarea {
    outline: none;
}

.status-bar {
    position: absolute;
    top: 18px;
    left: 36px;
    font: 16px/22px Inter-SemiBold;
    pointer-events: none;
}
.home-indicator {
    position: absolute;
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: currentColor;
    pointer-events: none;
}
.system-layer {
    position: absolute;
    right: 8px;
    left: 8px;
    display: grid;
    gap: 8px;
}

.card {
    display: grid;
    gap: 4px;
    padding: 14px 16px;
    border: 0;
    border-radius: 18px;
    background: var(--surface);
    box-shadow: 0 6px 24px rgb(16 24 40 / 25%);
    color: inherit;
    font: inherit;
    text-align: left;
    overflow-wrap: anywhere;
}
.panel {
    width: 280px;
    gap: 16px;
    padding: 20px;
}
.panel h1 {
    font-size: 17px;
}
.controls {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-top: 6px;
}
.controls > button,
.controls > input {
    min-height: 36px;
    padding: 0 12px;
    border: 1px solid var(--outline);
    border-radius: 10px;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
}
.controls > input {
    flex: 1;
    min-height: 44px;
}
.controls > [aria-pressed='true'] {
    border-color: currentColor;
    font-family: Inter-SemiBold;
}

/* Without this the browser scrolls the page before a drag can start. */
[data-testid='drag-handle'] {
    touch-action: none !important;
}
