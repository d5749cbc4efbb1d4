{% extends "pages/hiker.html" %}
{% from "pages/parts/hiker.html" import render_empty_state, render_news %}
{% from "pages/parts/map.html" import render_location %}
{% from "pages/parts/progress.html" import render_progress_bar, render_total, render_trail %}
{% from "pages/parts/resume.html" import render_hikes, render_medals, render_timeline %}

{% set format = hiker.format %}
{% set completed_hikes = resume.hikes | selectattr("status", "eq", "completed") | list %}
{% set planned_hikes = resume.hikes | selectattr("status", "eq", "planned") | reverse | list %}

{% block title %}{{ hiker.trail_name }}{% endblock %}

{% block content %}
<div class="hero hiker-hero" data-section="hero">
    <div class="container hero-layout">
        <div>
            <h1>{{ hiker.trail_name }}</h1>
            {% if hiker.bio %}<p class="hero-subtitle">{{ hiker.bio }}</p>{% endif %}
        </div>
        <div>
            <p class="total"><strong>{{ format.format_number(resume.lifetime_miles) }}</strong> <span>lifetime {{ format.unit_name }}</span></p>
            <ul class="hero-counts" aria-label="Hikes">
                {% for status in ["completed", "active", "planned"] %}
                <li><strong>{{ resume.hikes | selectattr("status", "eq", status) | list | length }}</strong> {{ status }}</li>
                {% endfor %}
            </ul>
        </div>
    </div>
</div>

<div class="container">
    {{ render_news(hiker, hiker.avatar_photo_id and url_for("pages.send_public_avatar", account_id=account_id)) }}

    <div class="layout">
        <div class="stack">
            {% if progress %}
            {% set statistics = progress.statistics %}
            {% set today = progress.days | selectattr("date", "eq", format.today) | first %}
            <section class="card panel" data-section="active-hike">
                <p class="eyebrow">{{ "On the trail · day %d" % statistics.day_number if statistics.day_number else "Setting out soon" }}</p>
                <h2>{{ progress.hike.name }}</h2>
                <p class="secondary">
                    {{ render_trail(progress.hike) }}
                    {% if today %}· {{ format.format_distance(today.miles) if today.miles else "rest day" }} today{% endif %}
                </p>
                {{ render_total(progress.hike, format) }}
                {{ render_progress_bar(statistics, format) }}
            </section>
            {% endif %}
            {% if location %}{{ render_location(location, hiker) }}{% endif %}
            {% if not resume.hikes %}{{ render_empty_state("no-hike", "No hikes yet", "Their hikes will appear here once they add one.") }}{% endif %}
            {{ render_hikes("Completed hikes", "flag-checkered", completed_hikes, format) }}
            {{ render_hikes("Planned hikes", "calendar-blank-outline", planned_hikes, format) }}
        </div>
        <div class="stack">
            {{ render_medals(resume, thresholds, format) }}
            {% if resume.milestones %}{{ render_timeline(resume.milestones, thresholds, format) }}{% endif %}
        </div>
    </div>
</div>
{% endblock %}
