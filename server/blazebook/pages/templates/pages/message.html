{# A page with one card. The `title` block is also its heading. #}
{% extends "pages/base.html" %}

{% block content %}
<div class="hero message-backdrop"></div>
<div class="container">
    <div class="card message">
        <h1>{{ self.title() }}</h1>
        {% block message %}{% endblock %}
    </div>
</div>
{% endblock %}
