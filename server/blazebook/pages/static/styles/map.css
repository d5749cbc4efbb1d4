/* The route map. maps/labels.py estimates text widths from the type sizes here. */

.map-card {
    --land: #e8ebdc;
    --water: #c9dde3;
    --shore: #d8e7ea;
    --border: #b0b7a2;
    --county: #d7dcc6;
    --town: #444c45;
    --region: #636b5a;
    --frame: #ffffff;
    display: flex;
    flex-direction: column;
}

@media (prefers-color-scheme: dark) {
    .map-card {
        --land: #252d27;
        --water: #15262f;
        --shore: #1a2f39;
        --border: #55625a;
        --county: #2f3932;
        --town: #c6cdc4;
        --region: #98a395;
        --frame: #465149;
    }
}

.map { display: block; width: 100%; height: auto; background: var(--water); stroke-linejoin: round; }
.map-wide { display: none; }

@media (min-width: 560px) {
    .map-wide { display: block; }
    .map-narrow { display: none; }
}

.map text { paint-order: stroke; stroke: var(--land); stroke-width: 3; dominant-baseline: central; }
.map-shore { fill: none; stroke: var(--shore); stroke-width: 12; }
.map-land { fill: var(--land); }
.map-counties { fill: none; stroke: var(--county); }
.map-borders { fill: none; stroke: var(--border); }
.map-regions { fill: var(--region); font-size: 11px; letter-spacing: 2px; text-transform: uppercase; }
.map-towns { fill: var(--town); font-size: 12px; }
.map-towns circle { fill: var(--land); stroke: var(--town); stroke-width: 1.25; }
.map-dates { fill: var(--accent); font-size: 11px; font-weight: 600; }
.map-route { fill: none; stroke: var(--accent); stroke-width: 3; stroke-linecap: round; stroke-dasharray: 0 6.5; }
.map-dots { fill: var(--accent); stroke: var(--surface); stroke-width: 2; }
.map-halo { fill: var(--avatar); opacity: 0.25; }
.map-marker { fill: var(--avatar); stroke: #ffffff; stroke-width: 3; }
.map .map-initials { fill: #ffffff; stroke: none; font-size: 12px; font-weight: 600; }
.map-scale path { fill: none; stroke: var(--town); stroke-width: 1.5; }
.map .map-scale text { fill: var(--town); stroke: none; font-size: 11px; }
.map-locator-water { fill: var(--water); }
.map-locator-land { fill: var(--land); stroke: var(--border); stroke-width: 0.5; }
.map-locator-frame { fill: none; stroke: var(--frame); stroke-width: 3; }

.map-caption { display: flex; flex: 1; flex-wrap: wrap; align-items: center; gap: 12px 16px; padding: 16px 20px; }
.map-caption > div { flex: 999 1 240px; min-width: 0; }
.map-caption h2 { font-size: 1.125rem; line-height: 1.3; }
.map-caption .button { flex: 1 0 auto; }
