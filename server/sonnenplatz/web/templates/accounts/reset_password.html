{% extends "dialog.html" %}
{% set icon = "lock-outline" %}

{% block title %}Neues Passwort{% endblock %}
{% block message %}Wähl ein neues Passwort für <strong>{{ email }}</strong>.{% endblock %}
{% block english_message %}Choose a new password for your account.{% endblock %}

{% block action %}
<form method="post">
  {# Tells password managers which account the password belongs to. #}
  <input autocomplete="username" value="{{ email }}" hidden>

  <label for="password">Neues Passwort <span lang="en">New password</span></label>
  <input id="password" name="password" type="password" autocomplete="new-password" required
         minlength="{{ min_length }}" aria-describedby="password-hint"
         aria-invalid="{{ (error == 'length') | lower }}">
  <p id="password-hint" class="hint"{% if error == "length" %} role="alert"{% endif %}>
    {{ min_length }} bis {{ max_length }} Zeichen
    <span lang="en">{{ min_length }} to {{ max_length }} characters</span>
  </p>

  <label for="repeated-password">Wiederholen <span lang="en">Repeat</span></label>
  <input id="repeated-password" name="repeated_password" type="password" autocomplete="new-password"
         required aria-invalid="{{ (error == 'mismatch') | lower }}">
  {% if error == "mismatch" %}
  <p class="hint" role="alert">Die Passwörter stimmen nicht überein <span lang="en">The passwords differ</span></p>
  {% endif %}

  <button class="button">Passwort speichern <span lang="en">Save password</span></button>
</form>
{% endblock %}
