{% from "pages/parts/icons.html" import render_icon %}

{% set DIRECTION_NAMES = {"NOBO": "northbound", "SOBO": "southbound", "flip": "in two directions", "section": "section hike"} %}

{% macro render_trail(hike) -%}
    {{ [hike.trail_name or hike.name, DIRECTION_NAMES[hike.direction]] | select | join(" · ") }}
{%- endmacro %}

{% macro render_total(hike, format) %}
{% if hike.logged_miles %}
<p class="total">
    <strong>{{ format.format_number(hike.logged_miles) }}</strong>
    <span>{% if hike.planned_miles and hike.status != "completed" %}of {{ format.format_number(hike.planned_miles) }} {% endif %}{{ format.unit_name }}</span>
</p>
{% elif hike.planned_miles and hike.status != "completed" %}
<p class="total">
    <strong>{{ format.format_number(hike.planned_miles) }}</strong>
    <span>{{ format.unit_name }} ahead</span>
</p>
{% endif %}
{% endmacro %}

{% macro render_progress_bar(statistics, format) %}
{% if statistics.progress %}
<div class="progress">
    <progress value="{{ statistics.progress | round(4) }}" aria-label="Distance walked"></progress>
    <p class="progress-notes">
        {% if statistics.remaining_miles %}
        <span>{{ [1, [(statistics.progress * 100) | round | int, 99] | min] | max }}% of the way</span>
        <span>{{ format.format_distance(statistics.remaining_miles) }} to go</span>
        {% else %}
        <span>All the way</span>
        {% endif %}
    </p>
</div>
{% endif %}
{% endmacro %}

{% macro render_finish_bar(progress, format) %}
{% if progress.days %}
<div class="progress">
    <progress value="1" aria-label="Distance walked"></progress>
    <p class="progress-notes">
        <span>Set out {{ format.format_date(progress.statistics.first_date) }}</span>
        <span>{{ render_icon("flag-checkered") }} Finished {{ format.format_date(progress.days[-1].date) }}</span>
    </p>
</div>
{% endif %}
{% endmacro %}

{% macro render_sections(sections, format) %}
<section data-section="sections">
    <h2 class="section-title">Along the way</h2>
    <ol class="card sections">
        {% for section in sections %}
        <li {% if section.completed %}class="section-finished"{% endif %}>
            <span class="section-marker"></span>
            <span class="row-text">{{ section.name }}</span>
            <span class="row-value">{{ "Finished" if section.completed else format.format_distance(section.miles) }}</span>
        </li>
        {% endfor %}
    </ol>
</section>
{% endmacro %}
