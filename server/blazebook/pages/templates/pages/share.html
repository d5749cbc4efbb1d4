{% extends "pages/hiker.html" %}
{% from "pages/parts/days.html" import render_days, render_months %}
{% from "pages/parts/hiker.html" import render_empty_state, render_news, render_notice %}
{% from "pages/parts/map.html" import render_location %}
{% from "pages/parts/pace.html" import render_pace %}
{% from "pages/parts/progress.html" import render_finish_bar, render_progress_bar, render_sections, render_total, render_trail %}

{% set format, hike, statistics = hiker.format, progress and progress.hike, progress and progress.statistics %}
{% set days_until_start = (hike.start_date - format.today).days if hike and hike.start_date else -1 %}

{% block title -%}
    {{ hiker.trail_name }} {% if not hike %}is planning the next hike
    {%- elif hike.status == "completed" %}has finished!
    {%- elif statistics.day_number %}is on day {{ statistics.day_number }}
    {%- elif days %}is taking a break
    {%- elif days_until_start > 1 %}starts in {{ days_until_start }} days
    {%- elif days_until_start >= 0 %}starts {{ "tomorrow" if days_until_start else "today" }}
    {%- else %}is getting ready{% endif %}
{%- endblock %}

{% block content %}
<div class="hero hiker-hero" data-section="hero">
    <div class="container">
        <div class="hero-layout">
            <div>
                <h1>{{ self.title() }}</h1>
                {% if hike %}
                <p class="hero-subtitle">
                    {{- render_trail(hike) }}
                    {%- if hike.status == "completed" and statistics.day_number %} · {{ statistics.day_number }}&nbsp;day{{ "s" if statistics.day_number > 1 }}{% endif -%}
                </p>
                {% endif %}
            </div>
            {% if hike %}{{ render_total(hike, format) }}{% endif %}
        </div>
        {% if hike %}{{ render_finish_bar(progress, format) if hike.status == "completed" else render_progress_bar(statistics, format) }}{% endif %}
    </div>
</div>

<div class="container">
    {{ render_news(hiker, hiker.avatar_photo_id and url_for("pages.send_shared_photo", token=token, photo_id=hiker.avatar_photo_id, size="thumbnail")) }}

    {% if location and days %}
    <div class="layout">
        {{ render_location(location, hiker) }}
        {{ render_pace(progress, chart, format) }}
    </div>
    {% endif %}

    <div class="layout">
        <div class="stack">
            {% if not hike %}
                {{ render_empty_state("no-hike", "No hike yet", "Keep this link. Their progress will appear here once they set out.") }}
            {% elif not days and hike.status != "completed" %}
                {% set heading = "Setting out " ~ format.format_date(hike.start_date, "EEEE, MMMM d") if days_until_start >= 0 else "No days logged yet" %}
                {{ render_empty_state("no-days", heading, "Keep this link. Each day’s distance will appear here whenever their phone has signal.") }}
            {% endif %}
            {% if location and not days %}{{ render_location(location, hiker) }}{% endif %}
            {% if days and not location and hike.status == "active" %}
                {{ render_notice("no-location", "map-marker-off-outline", "No location to show", "A map appears here when they share their location.") }}
            {% endif %}
            {% if days %}
            <section data-section="{{ 'journal' if has_journal else 'days' }}">
                <h2 class="section-title">{{ "Journal" if has_journal else "The last days" if hike.status == "completed" else "Recent days" }}</h2>
                {{ render_days(days, format, token) }}
                {% if progress.days | length > days | length %}{{ render_months(months, format, token) }}{% endif %}
            </section>
            {% endif %}
        </div>
        {% if sections or days and not location %}
        <div class="stack">
            {% if days and not location %}{{ render_pace(progress, chart, format) }}{% endif %}
            {% if sections %}{{ render_sections(sections, format) }}{% endif %}
        </div>
        {% endif %}
    </div>
</div>
{% endblock %}
