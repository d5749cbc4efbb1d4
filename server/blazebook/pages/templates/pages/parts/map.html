{% from "pages/parts/icons.html" import render_icon %}

{% macro render_label(label) -%}
    <text x="{{ label.x }}" y="{{ label.y }}" text-anchor="{{ label.anchor }}">{{ label.text }}</text>
{%- endmacro %}

{% macro render_map(name, map, hiker) %}
<svg class="map map-{{ name }}" viewBox="0 0 {{ map.width }} {{ map.height }}" role="img" aria-label="Map of the latest shared locations">
    <defs><path id="land-{{ name }}" d="{{ map.land_path }}"/></defs>
    <use class="map-shore" href="#land-{{ name }}"/>
    <use class="map-land" href="#land-{{ name }}"/>
    <path class="map-counties" d="{{ map.county_path }}"/>
    <use class="map-borders" href="#land-{{ name }}"/>
    <g class="map-regions">
        {%- for label in map.region_labels %}{{ render_label(label) }}{% endfor -%}
    </g>
    <g class="map-towns">
        {%- for label in map.town_labels %}
        <circle cx="{{ label.dot[0] }}" cy="{{ label.dot[1] }}" r="2.5"/>{{ render_label(label) }}
        {%- endfor %}
    </g>
    <g class="map-dates">{% for label in map.date_labels %}{{ render_label(label) }}{% endfor %}</g>
    <path class="map-route" d="{{ map.route_path }}"/>
    <g class="map-dots">{% for x, y in map.dots %}<circle cx="{{ x }}" cy="{{ y }}" r="4.5"/>{% endfor %}</g>
    <g class="avatar-color-{{ hiker.avatar_color_index }}" transform="translate({{ map.marker | join(' ') }})">
        <circle class="map-halo" r="26"/>
        <circle class="map-marker" r="17"/>
        <text class="map-initials" text-anchor="middle">{{ hiker.initials }}</text>
    </g>
    <g class="map-scale" transform="translate({{ map.scale_bar.x }} {{ map.scale_bar.y }})">
        <path d="M0-5V0H{{ map.scale_bar.width }}V-5"/>
        <text y="-14">{{ "{:,}".format(map.scale_bar.distance) }} {{ hiker.format.unit }}</text>
    </g>
    {% set size = map.locator.size %}
    <g transform="translate({{ map.locator.x }} {{ map.locator.y }})">
        <clipPath id="locator-{{ name }}"><rect width="{{ size }}" height="{{ size }}" rx="12"/></clipPath>
        <rect class="map-locator-water" width="{{ size }}" height="{{ size }}" rx="12"/>
        <path class="map-locator-land" clip-path="url(#locator-{{ name }})" d="{{ map.locator.land_path }}"/>
        <rect class="map-locator-frame" width="{{ size }}" height="{{ size }}" rx="12"/>
        <circle class="map-dots" cx="{{ size / 2 }}" cy="{{ size / 2 }}" r="4.5"/>
    </g>
</svg>
{% endmacro %}

{% macro render_location(location, hiker) %}
{% set nearest = location.nearest_town %}
{% set heading -%}
    {% if not nearest %}Far from any town
    {%- elif nearest.kilometers < 3 %}Near {{ nearest.town.name }}, {{ nearest.town.region_name }}
    {%- else %}{{ hiker.format.format_kilometers(nearest.kilometers) }} {{ nearest.direction }} of {{ nearest.town.name }}, {{ nearest.town.region_name }}
    {%- endif %}
{%- endset %}
<section class="card map-card" data-section="map">
    {% for name, map in location.drawings.items() %}{{ render_map(name, map, hiker) }}{% endfor %}
    <div class="map-caption">
        <div>
            <h2>{{ heading }}</h2>
            <p class="secondary">Location shared {{ hiker.format.format_age(location.recorded_at) }}</p>
        </div>
        <a class="button button-tonal" href="{{ location.maps_url }}" target="_blank" rel="noreferrer">
            Open in Maps {{ render_icon("arrow-top-right") }}
        </a>
    </div>
</section>
{% endmacro %}
