{# Shared by the profile and share pages. Link previews name the hiker and nothing else: no trail, town or distance. #}
{% extends "pages/base.html" %}

{% block head %}
    <meta name="robots" content="noindex, nofollow">
    <meta name="description" content="See how the hike is going. No account or app needed.">
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="Blazebook">
    <meta property="og:title" content="Follow {{ hiker.trail_name }} on the trail">
    <meta property="og:description" content="See how the hike is going. No account or app needed.">
    <meta property="og:image" content="{{ config.SETTINGS.public_url }}{{ url_for('pages.static', filename='icon.png') }}">
    <meta name="twitter:card" content="summary">
    <link rel="stylesheet" href="{{ url_for('pages.static', filename='styles/hiker.css') }}">
    <link rel="stylesheet" href="{{ url_for('pages.static', filename='styles/map.css') }}">
    <script type="module" src="{{ url_for('pages.static', filename='refresh.js') }}"></script>
    {% block refresh_fallback %}<noscript><meta http-equiv="refresh" content="900"></noscript>{% endblock %}
{% endblock %}

{% block footer %}
    {% if location %}
    <p>
        Map outlines from Natural Earth and the U.S. Census Bureau. Town names from
        <a href="https://www.geonames.org" rel="noreferrer">GeoNames</a>,
        <a href="https://creativecommons.org/licenses/by/4.0/" rel="noreferrer">CC&nbsp;BY&nbsp;4.0</a>.
    </p>
    {% endif %}
{% endblock %}
