{% extends "pages/message.html" %}

{% block title %}This link is no longer active{% endblock %}

{% block message %}
<p>It has reached its end date, or the hiker has turned it off. That doesn’t mean anything is wrong on the trail.</p>
<p>Ask them for a new link. If you copied this one by hand, check that you have all of it.</p>
{% endblock %}
