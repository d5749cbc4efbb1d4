{% extends "pages/message.html" %}

{% block title %}This link is no longer active{% endblock %}

{% block message %}
<p>A download link works for 24 hours. To get a new one, open Blazebook and choose “Download my data” in Settings.</p>
{% endblock %}
