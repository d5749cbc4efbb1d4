{% extends "pages/message.html" %}

{% block title %}This link is no longer active{% endblock %}

{% block message %}
<p>A reset link works once, for one hour. To get a new one, open Blazebook and tap “Forgot your password?” on the sign-in screen.</p>
{% endblock %}
