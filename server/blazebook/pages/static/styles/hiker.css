/* The public profile and the share page. */

.hiker-hero { padding-bottom: 68px; }
.hero-layout { display: flex; flex-wrap: wrap; align-items: end; justify-content: space-between; gap: 18px 40px; }
.hero-layout > div:first-child { flex: 1 1 420px; min-width: 0; }
.hero h1 { font-size: clamp(2rem, 6vw, 3.25rem); line-height: 1.1; text-wrap: balance; }
.hero-subtitle { max-width: 60ch; margin-top: 8px; color: var(--on-hero-secondary); font-size: 1.0625rem; white-space: pre-line; }
.hero .total strong { font-size: clamp(2.75rem, 7vw, 3.75rem); }
.hero .total, .hero .progress-notes { color: var(--on-hero-secondary); }
.hero .total strong { color: var(--on-hero); }
.hero .progress { --track: rgb(255 255 255 / 20%); --bar: var(--cream); }
.hero-counts { display: flex; flex-wrap: wrap; gap: 4px 22px; margin-top: 8px; color: var(--on-hero-secondary); }
.hero-counts strong { color: var(--on-hero); }

.total { color: var(--text-secondary); }
.total strong { margin-right: 6px; color: var(--text); font: 600 2.25rem/1 var(--font-display); }
.total span { white-space: nowrap; }

.progress { --track: var(--accent-background); --bar: var(--accent); margin-top: 18px; }
.progress progress { display: block; overflow: hidden; width: 100%; height: 10px; border: 0; border-radius: 5px; background: var(--track); appearance: none; }
.progress ::-webkit-progress-bar { background: none; }
.progress ::-webkit-progress-value { border-radius: 5px; background: var(--bar); }
.progress ::-moz-progress-bar { border-radius: 5px; background: var(--bar); }
.progress-notes { display: flex; justify-content: space-between; gap: 16px; margin-top: 8px; color: var(--text-secondary); font-size: 0.875rem; }
.progress-notes .icon { vertical-align: text-bottom; }

.news { display: flex; flex-wrap: wrap; align-items: center; gap: 14px 32px; margin-top: -40px; padding: 18px 20px; box-shadow: 0 6px 24px rgb(12 28 20 / 10%); }
.news-contact { display: flex; align-items: center; gap: 14px; }
.news-contact p { text-wrap: balance; }
.news blockquote { flex: 1 1 380px; min-width: 0; padding-left: 16px; border-left: 3px solid var(--accent-soft); font: 600 clamp(1.0625rem, 3vw, 1.1875rem)/1.35 var(--font-display); }

.avatar { display: grid; flex: none; place-items: center; width: 48px; height: 48px; border-radius: 50%; background: var(--avatar); color: #ffffff; font-weight: 600; object-fit: cover; }
.avatar-color-0 { --avatar: #9a4d22; }
.avatar-color-1 { --avatar: #8f3b4c; }
.avatar-color-2 { --avatar: #7a6420; }
.avatar-color-3 { --avatar: #565f6b; }
.avatar-color-4 { --avatar: #256a73; }
.avatar-color-5 { --avatar: #3c5e8c; }
.avatar-color-6 { --avatar: #2f6b4e; }
.avatar-color-7 { --avatar: #6d4a87; }
.avatar-color-8 { --avatar: #9c3587; }

.layout, .stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 20px; }
.layout { margin-top: 20px; }
.stack { align-content: start; }

@media (min-width: 960px) {
    .layout { grid-template-columns: minmax(0, 8fr) minmax(0, 5fr); gap: 24px; margin-top: 24px; }
    .layout > :only-child { grid-column: 1 / -1; justify-self: center; width: min(100%, 760px); }
    .stack { gap: 24px; }
}

.section-title { margin: 6px 4px 12px; font-size: 1.25rem; }
.panel { padding: 20px; }
.panel h2 { font-size: 1.25rem; line-height: 1.25; }
.eyebrow { margin-bottom: 6px; color: var(--accent); font-size: 0.75rem; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
.panel .total { margin-top: 14px; }

.rows > li { display: flex; align-items: center; gap: 14px; margin-left: 20px; padding: 13px 20px 13px 0; }
.rows > li + li { border-top: 1px solid var(--separator); }
.row-text { flex: 1; min-width: 0; }
.row-value { flex: none; color: var(--text-secondary); font-variant-numeric: tabular-nums; }
.tile { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: var(--radius-small); background: var(--accent-background); color: var(--accent); }

@media (max-width: 359px) {
    .rows .tile { display: none; }
}

.notice { display: flex; align-items: center; gap: 14px; padding: 18px 20px; }
.notice h2 { font: inherit; font-weight: 600; }

.empty-state { padding-bottom: 32px; text-align: center; }
.empty-state svg { display: block; background: var(--accent-background); }
.empty-state h2 { margin: 26px 20px 6px; font-size: 1.375rem; line-height: 1.25; text-wrap: balance; }
.empty-state p { max-width: 46ch; margin-inline: auto; padding-inline: 20px; color: var(--text-secondary); }
.scene-sun { fill: #f0c07a; }
.scene-far { fill: var(--accent-soft); }
.scene-near { fill: #3d7659; }
.scene-trees { fill: var(--hero); }
.scene-trail { fill: none; stroke: var(--cream); stroke-width: 3; stroke-linecap: round; stroke-dasharray: 0 8; }

.pace { display: flex; flex-direction: column; gap: 18px; }
.figures { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 16px 8px; }
.figures div { display: flex; flex-direction: column-reverse; justify-content: flex-end; }
.figures dt { color: var(--text-secondary); font-size: clamp(0.75rem, 3.4vw, 0.8125rem); line-height: 1.3; }
.figures dd { font-size: 1.25rem; font-weight: 600; }
.figures small { color: var(--text-secondary); font-size: 0.8125rem; font-weight: 400; }

.chart { display: flex; flex: 1; flex-direction: column; gap: 6px; }
.chart-plot { position: relative; flex: 1; min-height: 140px; }
.chart svg { position: absolute; overflow: visible; width: 100%; height: 100%; }
.chart rect { fill: var(--accent-soft); }
.chart .chart-rest { fill: var(--text-secondary); opacity: 0.45; }
.chart .chart-latest, .chart rect:hover { fill: var(--accent); }
.chart line { stroke: var(--separator); }
.chart text { fill: var(--text-secondary); font-size: 11px; }
.chart figcaption { display: flex; justify-content: space-between; gap: 8px; color: var(--text-secondary); font-size: 0.75rem; }

.forecast { display: flex; align-items: center; gap: 14px; padding-top: 18px; border-top: 1px solid var(--separator); }

.rows > .day { display: block; }
.day-heading { display: flex; align-items: center; gap: 14px; }
.day-number { flex: none; min-width: 40px; color: var(--text-secondary); font-size: 0.625rem; letter-spacing: 0.08em; text-align: center; text-transform: uppercase; }
.day-number strong { display: block; color: var(--text); font: 600 1.375rem/1.05 var(--font-display); letter-spacing: 0; }
.badge { padding: 5px 11px; border-radius: 999px; background: var(--muted); font-size: 0.8125rem; font-weight: 600; }
.entry { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; margin: 10px 0 6px; }
.entry-notes { line-height: 1.6; white-space: pre-line; }
.entry-camp { display: flex; align-items: center; gap: 6px; }

@media (min-width: 560px) {
    .entry { margin-left: 54px; }
}

.photos { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 6px; }
.photos-1 { grid-template-columns: minmax(0, 1fr); }
.photos-2, .photos-4 { grid-template-columns: repeat(2, minmax(0, 1fr)); }
.photo { display: block; overflow: hidden; width: 100%; padding: 0; border: 0; border-radius: var(--radius-small); background: var(--muted); cursor: zoom-in; }
.photo img { display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: cover; }
.photos-1 .photo img { aspect-ratio: 16 / 9; }
.photo:hover { filter: brightness(0.94); }
.lightbox { width: 100%; height: 100%; padding: 0; border: 0; background: rgb(8 10 9 / 96%); }
.lightbox img { display: block; width: 100%; height: 100%; object-fit: scale-down; }
.lightbox .button { position: absolute; top: 16px; right: 16px; }

.month { margin-top: 20px; }
body:has(.month) .container { max-width: 760px; }
.months { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; margin: 14px 0; }
.months p { margin: 0 4px; }
.months a { display: grid; place-items: center; min-height: 44px; padding: 0 16px; border-radius: 22px; background: var(--surface); font-size: 0.875rem; font-weight: 600; text-decoration: none; }
.months a:hover { background: var(--accent-background); }
.months a[aria-current] { background: var(--accent); color: var(--on-accent); }
.back-link { display: inline-flex; align-items: center; min-height: 44px; margin: -10px 0 0 -6px; color: var(--on-hero-secondary); text-decoration: none; }
.back-link:focus-visible { outline-color: var(--cream); }

.sections { padding: 12px 20px; }
.sections li { position: relative; display: flex; align-items: center; gap: 14px; padding-block: 8px; color: var(--text-secondary); }
.sections .row-value { font-size: 0.875rem; }
.sections .section-finished { color: var(--text); }
.section-marker { flex: none; width: 16px; height: 16px; border: 2px solid var(--accent-soft); border-radius: 50%; }
.section-finished .section-marker { border-color: var(--accent); background: var(--accent); }

.medals { display: grid; grid-template-columns: repeat(4, minmax(0, 1fr)); gap: 6px; margin: 16px -6px 0; color: var(--text-secondary); font-size: 0.75rem; text-align: center; }
.medal { display: grid; place-items: center; max-width: 68px; aspect-ratio: 1; margin: 0 auto 8px; border: 2px solid var(--separator); border-radius: 50%; font: 600 1rem var(--font-display); }
.medal small { display: block; margin-top: -2px; font: 0.625rem Inter, sans-serif; }
.medal-earned { border: 3px solid var(--accent); background: var(--accent); box-shadow: inset 0 0 0 1.5px var(--surface); color: var(--on-accent); }

.footer a { color: inherit; }
