{% extends "pages/message.html" %}

{% block title %}Password changed{% endblock %}

{% block message %}
<p>Open Blazebook on your phone and sign in with your new password. Anything that hadn’t synced yet is still there.</p>
{% endblock %}
