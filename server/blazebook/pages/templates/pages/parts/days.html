{% from "pages/parts/icons.html" import render_icon %}

{% macro render_photo(photo_id, size, description, token) %}
<button class="photo" type="button" popovertarget="photo-{{ photo_id }}">
    <img src="{{ url_for('pages.send_shared_photo', token=token, photo_id=photo_id, size=size) }}" alt="{{ description }}" loading="lazy">
</button>
<div class="lightbox" id="photo-{{ photo_id }}" popover>
    <img src="{{ url_for('pages.send_shared_photo', token=token, photo_id=photo_id, size='full') }}" alt="{{ description }}, full size" loading="lazy">
    <button class="button" type="button" popovertarget="photo-{{ photo_id }}" popovertargetaction="hide">{{ render_icon("close") }} Close</button>
</div>
{% endmacro %}

{% macro render_entry(entry, day, token) %}
<div class="entry">
    {% if entry.notes %}<p class="entry-notes" dir="auto">{{ entry.notes }}</p>{% endif %}
    {% if entry.photo_ids %}
    <div class="photos photos-{{ entry.photo_ids | length }}">
        {% for photo_id in entry.photo_ids %}
        {{ render_photo(photo_id, "full" if loop.length == 1 else "thumbnail", "Photo %d from day %d" % (loop.index, day.number), token) }}
        {% endfor %}
    </div>
    {% endif %}
    {% if entry.camp_name %}<p class="entry-camp secondary">{{ render_icon("tent") }} <span>Night at {{ entry.camp_name }}</span></p>{% endif %}
</div>
{% endmacro %}

{% macro render_days(days, format, token) %}
<ol class="card rows">
    {% for day in days %}
    <li class="day">
        <div class="day-heading">
            <p class="day-number">Day <strong>{{ day.number }}</strong></p>
            <div class="row-text">
                <h3>{{ "Today" if day.date == format.today else format.format_date(day.date, "EEE, MMM d") }}</h3>
                {% for start, end in day.mile_markers %}
                <p class="secondary">{{ "Mile" if format.unit == "mi" else "Km" }} {{ format.format_number(start) }} to {{ format.format_number(end) }}</p>
                {% endfor %}
            </div>
            {% if day.miles or day.is_estimated %}
            <p class="row-value">{{ "about" if day.is_estimated }} {{ format.format_distance(day.miles) }}</p>
            {% else %}
            <p class="row-value badge">Rest day</p>
            {% endif %}
        </div>
        {% for entry in day.entries %}{{ render_entry(entry, day, token) }}{% endfor %}
    </li>
    {% endfor %}
</ol>
{% endmacro %}

{% macro render_months(months, format, token, current_month=none) %}
<nav class="months" aria-label="Days by month">
    <p class="secondary">Every day of</p>
    {% for month in months %}
    <a href="{{ url_for('pages.show_shared_month', token=token, year=month.year, month=month.month) }}" {% if month == current_month %}aria-current="page"{% endif %}>
        {{- format.format_month(month) -}}
    </a>
    {% endfor %}
</nav>
{% endmacro %}
