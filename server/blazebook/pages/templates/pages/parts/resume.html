{% from "pages/parts/icons.html" import render_icon %}

{% macro render_row(icon, title, subtitle, value) %}
<li>
    <span class="tile">{{ render_icon(icon) }}</span>
    <div class="row-text">
        <h3>{{ title }}</h3>
        {% if subtitle %}<p class="secondary">{{ subtitle }}</p>{% endif %}
    </div>
    <p class="row-value">{{ value }}</p>
</li>
{% endmacro %}

{% macro render_hikes(heading, icon, hikes, format) %}
{% if hikes %}
<section data-section="{{ hikes[0].status }}-hikes">
    <h2 class="section-title">{{ heading }}</h2>
    <ul class="card rows">
        {% for hike in hikes %}
        {% set start_date = hike.start_date or hike.first_log_date %}
        {% set miles = hike.planned_miles if hike.status == "planned" else hike.logged_miles %}
        {% set details = [hike.trail_name != hike.name and hike.trail_name, start_date and format.format_month(start_date)] %}
        {{ render_row(icon, hike.name, details | select | join(" · "), format.format_distance(miles) if miles else "") }}
        {% endfor %}
    </ul>
</section>
{% endif %}
{% endmacro %}

{% macro render_medals(resume, thresholds, format) %}
{% set next_threshold = thresholds.values() | select("gt", resume.lifetime_miles) | first %}
<section class="card panel" data-section="milestones">
    <h2>Milestones</h2>
    <ul class="medals">
        {% for kind, threshold in thresholds.items() %}
        {% set milestone = resume.milestones | selectattr("kind", "eq", kind) | first %}
        <li>
            <p class="medal {{ 'medal-earned' if milestone or threshold <= resume.lifetime_miles }}"><span>{{ format.format_whole_number(threshold) }} <small>{{ format.unit }}</small></span></p>
            {% if milestone %}{{ format.format_month(milestone.achieved_at.date()) }}
            {% elif threshold <= resume.lifetime_miles %}Reached
            {% elif threshold == next_threshold %}{{ format.format_number(threshold - resume.lifetime_miles) }} to&nbsp;go
            {% else %}Not yet{% endif %}
        </li>
        {% endfor %}
    </ul>
</section>
{% endmacro %}

{% macro render_timeline(milestones, thresholds, format) %}
<section data-section="timeline">
    <h2 class="section-title">Timeline</h2>
    <ol class="card rows">
        {% for milestone in milestones %}
        {% set day = milestone.achieved_at.date() %}
        {% set date_text = format.format_date(day) if day.year == format.today.year else format.format_month(day) %}
        {% if milestone.kind == "hike_completed" %}
            {{ render_row("flag-checkered", "Completed " ~ milestone.hike_name, none, date_text) }}
        {% elif milestone.kind == "section_completed" %}
            {{ render_row("check-circle-outline", "Finished " ~ milestone.section_name, milestone.hike_name, date_text) }}
        {% else %}
            {{ render_row("medal-outline", format.format_whole_number(thresholds[milestone.kind]) ~ " lifetime " ~ format.unit_name, milestone.hike_name, date_text) }}
        {% endif %}
        {% endfor %}
    </ol>
</section>
{% endmacro %}
