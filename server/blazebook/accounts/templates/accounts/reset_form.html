{% extends "pages/message.html" %}

{% block title %}Choose a new password{% endblock %}

{% block message %}
<p>Your logbook stays exactly as you left it.</p>
<form class="form" method="post">
    <div class="field">
        <label for="email">Email</label>
        <input id="email" type="email" value="{{ email }}" autocomplete="username" readonly>
    </div>
    <div class="field">
        <label for="password">New password</label>
        <input id="password" name="password" type="password" autocomplete="new-password" required
               minlength="{{ min_length }}" aria-describedby="password-help" {% if has_error %}aria-invalid="true"{% endif %}>
        {% if has_error %}
        <p id="password-help" class="field-error" role="alert">Use between {{ min_length }} and {{ max_length }} characters.</p>
        {% else %}
        <p id="password-help" class="field-hint">At least {{ min_length }} characters.</p>
        {% endif %}
    </div>
    <button class="button" type="submit">Save password</button>
</form>
{% endblock %}
