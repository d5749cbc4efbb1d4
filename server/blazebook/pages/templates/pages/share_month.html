{% extends "pages/hiker.html" %}
{% from "pages/parts/days.html" import render_days, render_months %}
{% from "pages/parts/icons.html" import render_icon %}
{% from "pages/parts/progress.html" import render_trail %}

{% block title %}{{ hiker.trail_name }} in {{ hiker.format.format_month(current_month, "MMMM y") }}{% endblock %}
{% block refresh_fallback %}{% endblock %}

{% block content %}
<div class="hero" data-section="hero">
    <div class="container">
        <a class="back-link" href="{{ url_for('pages.show_share_page', token=token) }}">{{ render_icon("chevron-left") }} Latest news</a>
        <h1>{{ self.title() }}</h1>
        <p class="hero-subtitle">{{ render_trail(hike) }} · {{ hiker.format.format_distance(days | sum("miles")) }}</p>
    </div>
</div>

<div class="container">
    <div class="month">
        <section data-section="{{ 'journal' if has_journal else 'days' }}">
            <h2 class="section-title">Day by day</h2>
            {{ render_days(days, hiker.format, token) }}
            {{ render_months(months, hiker.format, token, current_month) }}
        </section>
    </div>
</div>
{% endblock %}
