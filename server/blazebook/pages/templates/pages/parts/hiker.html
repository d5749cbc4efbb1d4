{% from "pages/parts/icons.html" import render_icon %}

{% macro render_news(hiker, avatar_url) %}
<div class="card news" data-section="news">
    <div class="news-contact">
        {% if avatar_url %}<img class="avatar" src="{{ avatar_url }}" alt="">
        {% else %}<span class="avatar" aria-hidden="true">{{ hiker.initials }}</span>{% endif %}
        <div>
            {% if hiker.last_heard_at %}
            <p><strong>Last heard from {{ hiker.format.format_age(hiker.last_heard_at) }}</strong></p>
            <p class="secondary">{{ hiker.format.format_local_time(hiker.last_heard_at) }}, their time</p>
            {% else %}
            <p><strong>No news yet</strong></p>
            <p class="secondary">Updates arrive whenever their phone has signal.</p>
            {% endif %}
        </div>
    </div>
    {% if hiker.status_message %}<blockquote>“<bdi>{{ hiker.status_message }}</bdi>”</blockquote>{% endif %}
</div>
{% endmacro %}

{% macro render_notice(name, icon, heading, text) %}
<section class="card notice" data-section="{{ name }}">
    <span class="tile">{{ render_icon(icon) }}</span>
    <div class="row-text">
        <h2>{{ heading }}</h2>
        <p class="secondary">{{ text }}</p>
    </div>
</section>
{% endmacro %}
