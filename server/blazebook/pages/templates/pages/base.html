<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Blazebook</title>
    <meta name="theme-color" content="#1f4d38" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#1a3b2c" media="(prefers-color-scheme: dark)">
    <link rel="icon" href="{{ url_for('pages.static', filename='favicon.svg') }}" type="image/svg+xml">
    <link rel="apple-touch-icon" href="{{ url_for('pages.static', filename='icon.png') }}">
    <link rel="stylesheet" href="{{ url_for('pages.static', filename='styles/base.css') }}">
    {% block head %}{% endblock %}
</head>
<body>
    <header class="masthead">
        <p class="container brand">
            <svg viewBox="0 0 348 584" aria-hidden="true">
                <rect y="266" width="158" height="318" rx="26"/><rect x="190" width="158" height="318" rx="26"/>
            </svg>
            Blazebook
        </p>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer class="container footer secondary">
        {% block footer %}{% endblock %}
        <p>Blazebook is a logbook for long-distance hikers.</p>
    </footer>
</body>
</html>
