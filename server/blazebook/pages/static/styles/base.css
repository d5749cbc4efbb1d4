/* Tokens, typography and the parts that every page shares. */

@font-face {
    font-family: Inter;
    font-weight: 400;
    font-display: swap;
    src: url("../fonts/inter-400.woff2") format("woff2");
}

@font-face {
    font-family: Inter;
    font-weight: 600;
    font-display: swap;
    src: url("../fonts/inter-600.woff2") format("woff2");
}

@font-face {
    font-family: Fraunces;
    font-weight: 600;
    font-display: swap;
    src: url("../fonts/fraunces-600.woff2") format("woff2");
}

:root {
    color-scheme: light dark;
    --background: #f4f2ec;
    --surface: #ffffff;
    --text: #1b211d;
    --text-secondary: #5f675f;
    --separator: #e6e5df;
    --muted: #ecece8;
    --accent: #256847;
    --accent-soft: #a9c5b6;
    --accent-background: #e7efea;
    --on-accent: #ffffff;
    --hero: #1f4d38;
    --on-hero: #ffffff;
    --on-hero-secondary: #d3e4d9;
    --cream: #f4f2ec;
    --danger: #a8321f;
    --font-display: Fraunces, Georgia, serif;
    --gutter: 16px;
    --radius-small: 10px;
    --radius-medium: 14px;
    --radius-large: 20px;
}

@media (prefers-color-scheme: dark) {
    :root {
        --background: #111412;
        --surface: #1d221f;
        --text: #e6e9e4;
        --text-secondary: #a0a89f;
        --separator: #2c322e;
        --muted: #2c322e;
        --accent: #7cc79b;
        --accent-soft: #4a745b;
        --accent-background: #28362e;
        --on-accent: #0b2416;
        --hero: #1a3b2c;
        --danger: #f2a08f;
    }
}

@media (min-width: 720px) {
    :root { --gutter: 32px; }
}

*, *::before, *::after { box-sizing: border-box; }
h1, h2, h3, p, dl, dd, ol, ul, figure, blockquote { margin: 0; padding: 0; }
ol, ul { list-style: none; }
a { color: var(--accent); text-underline-offset: 3px; }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }

body {
    display: flex;
    flex-direction: column;
    min-height: 100dvh;
    margin: 0;
    background: var(--background);
    color: var(--text);
    font: 1rem/1.45 Inter, system-ui, sans-serif;
    overflow-wrap: break-word;
    -webkit-font-smoothing: antialiased;
    -webkit-text-size-adjust: 100%;
}

main { flex: 1; }
h1, h2 { font-family: var(--font-display); font-weight: 600; }
h3, strong { font-size: inherit; font-weight: 600; }

.container { width: 100%; max-width: 1120px; margin-inline: auto; padding-inline: var(--gutter); }
.secondary { color: var(--text-secondary); font-size: 0.875rem; }
.icon { flex: none; width: 1.25em; height: 1.25em; fill: currentColor; }
.card { overflow: hidden; border-radius: var(--radius-large); background: var(--surface); }

.masthead { padding-top: 22px; background: var(--hero); color: var(--on-hero-secondary); }
.brand { display: flex; align-items: center; gap: 9px; font: 600 1.0625rem var(--font-display); }
.brand svg { height: 20px; fill: var(--cream); }

.hero {
    padding: 24px 0 32px;
    background: var(--hero) url("../ridges.svg") 70% bottom / max(100%, 900px) min(100%, 260px) no-repeat;
    color: var(--on-hero);
}

.footer { padding-block: 40px 28px; text-align: center; text-wrap: balance; }

.button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: 6px;
    min-height: 48px;
    padding: 10px 18px;
    border: 0;
    border-radius: var(--radius-medium);
    background: var(--accent);
    color: var(--on-accent);
    font: inherit;
    font-weight: 600;
    text-decoration: none;
    cursor: pointer;
}

.button-tonal { background: var(--accent-background); color: var(--accent); }
.button:hover { filter: brightness(0.96); }
.button:active { filter: brightness(0.88); }

.message-backdrop { height: clamp(150px, 28vh, 260px); }
.message { display: grid; gap: 14px; max-width: 480px; margin: -72px auto 0; padding: 32px clamp(20px, 6vw, 36px); }
.message h1 { font-size: 1.75rem; line-height: 1.15; text-wrap: balance; }
.message > p { color: var(--text-secondary); }

.form { display: grid; gap: 18px; margin-top: 6px; }
.field { display: grid; gap: 6px; }
.field label { font-size: 0.875rem; font-weight: 600; }
.field-hint { color: var(--text-secondary); font-size: 0.875rem; }
.field-error { color: var(--danger); font-size: 0.875rem; }

.field input {
    width: 100%;
    min-height: 48px;
    padding: 10px 14px;
    border: 1px solid var(--text-secondary);
    border-radius: var(--radius-small);
    background: var(--surface);
    color: inherit;
    font: inherit;
}

.field input[aria-invalid="true"] { border-color: var(--danger); }
