{% extends "pages/message.html" %}

{% block title -%}
    {% if status_code == 404 %}This page is off the map
    {%- elif status_code == 429 %}Too many tries
    {%- elif status_code >= 500 %}Something went wrong on our side
    {%- else %}We couldn’t open this page{% endif %}
{%- endblock %}

{% block message %}
    {% if status_code == 404 %}
        <p>Check the address for a typo. If you’re looking for a hiker, their page may be private: ask them to send you a link.</p>
    {% elif status_code == 429 %}
        <p>Wait a few minutes, then try again.</p>
    {% elif status_code >= 500 %}
        <p>The trouble is with our site, not with your link or the hiker. Try again in a minute.</p>
        <a class="button" href="">Try again</a>
    {% else %}
        <p>Part of the address may be missing. Open the link again from the message it came in.</p>
    {% endif %}
{% endblock %}
