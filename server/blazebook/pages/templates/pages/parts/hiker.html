{% from "pages/parts/icons.html" import render_icon %}

{% macro render_news(hiker, avatar_url) %}
<div class="card news" data-section="news">
    <div class="news-contact">
        {% if avatar_url %}<img class="avatar" src="{{ avatar_url }}" alt="">
        {% else %}<span class="avatar avatar-color-{{ hiker.avatar_color_index }}" aria-hidden="true">{{ hiker.initials }}</span>{% endif %}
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

{% macro render_empty_state(name, heading, text) %}
<section class="card empty-state" data-section="{{ name }}">
    <svg viewBox="0 0 640 190" aria-hidden="true">
        <circle class="scene-sun" cx="452" cy="62" r="26"/>
        <path class="scene-far" d="M0 128 84 82 140 108 236 34 292 80 322 66 408 122 520 70 640 120V190H0Z"/>
        <path class="scene-near" d="M0 158 120 128 250 146 372 112 500 146 640 132V190H0Z"/>
        <path class="scene-trail" d="M170 190C230 170 330 178 318 158S350 134 372 116"/>
        <path class="scene-trees" d="M72 190 92 126 112 190ZM104 190 118 146 132 190ZM520 190 536 140 552 190ZM546 190 568 118 590 190Z"/>
    </svg>
    <h2>{{ heading }}</h2>
    <p>{{ text }}</p>
</section>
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
