{% from "pages/parts/icons.html" import render_icon %}

{% macro render_distance_figure(label, miles, format) %}
{% if miles is not none %}<div><dt>{{ label }}</dt><dd>{{ format.format_number(miles) }} <small>{{ format.unit }}</small></dd></div>{% endif %}
{% endmacro %}

{% macro render_count_figure(label, count) %}
<div><dt>{{ label }}{{ "" if count == 1 else "s" }}</dt><dd>{{ "{:,}".format(count) }}</dd></div>
{% endmacro %}

{% macro render_chart(chart, format) %}
{% set first_date, last_date = format.format_date(chart.bars[0].day.date), format.format_date(chart.bars[-1].day.date) %}
<figure class="chart">
    <div class="chart-plot">
        <svg role="img" aria-label="Bar chart of {{ format.unit_name }} walked each day">
            {% for line in chart.gridlines -%}
            <line x2="92%" y1="{{ line.y }}%" y2="{{ line.y }}%"/><text x="100%" y="{{ line.y }}%" dy="4" text-anchor="end">{{ line.distance }}</text>
            {%- endfor %}
            {% for bar in chart.bars -%}
            <rect {% if not bar.day.miles %}class="chart-rest" {% elif loop.last %}class="chart-latest" {% endif -%}
                x="{{ bar.x }}%" y="{{ (100 - bar.height) | round(1) }}%" width="{{ chart.bar_width }}%" height="{{ bar.height }}%" rx="2">
                {#- #}<title>{{ format.format_date(bar.day.date) }}: {{ format.format_distance(bar.day.miles) }}</title></rect>
            {%- endfor %}
        </svg>
    </div>
    <figcaption>
        <span>{{ first_date }}{% if last_date != first_date %} to {{ last_date }}{% endif %}</span>
        <span>{{ format.unit_name }} each day</span>
    </figcaption>
</figure>
{% endmacro %}

{% macro render_pace(progress, chart, format) %}
{% set statistics = progress.statistics %}
<section class="card panel pace" data-section="pace">
    <h2>Pace</h2>
    <dl class="figures">
        {{ render_distance_figure("per day", statistics.average_miles, format) }}
        {% if statistics.daily_miles %}
        {{ render_distance_figure("per walking day", statistics.average_miles_without_zeros, format) }}
        {{ render_distance_figure("best day", statistics.best_day.miles if statistics.best_day else none, format) }}
        {{ render_count_figure("walking day", statistics.logged_day_count - statistics.zero_count) }}
        {{ render_count_figure("short day", statistics.nero_count) }}
        {{ render_count_figure("rest day", statistics.zero_count) }}
        {% endif %}
    </dl>
    {% if chart %}{{ render_chart(chart, format) }}{% endif %}
    {% if statistics.projected_finish_date or statistics.required_daily_miles %}
    <div class="forecast">
        <span class="tile">{{ render_icon("flag-checkered") }}</span>
        <div class="row-text">
            {% if statistics.projected_finish_date %}
            <p><strong>On pace to finish {{ format.format_date(statistics.projected_finish_date) }}</strong></p>
            {% endif %}
            <p class="secondary">
                {% if statistics.projected_finish_date %}Going by the last two weeks.{% endif %}
                {% if statistics.required_daily_miles %}
                Finishing by {{ format.format_date(progress.hike.end_date) }} takes {{ format.format_distance(statistics.required_daily_miles) }} a day.
                {% endif %}
            </p>
        </div>
    </div>
    {% endif %}
</section>
{% endmacro %}
