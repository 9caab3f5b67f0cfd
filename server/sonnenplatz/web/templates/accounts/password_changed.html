{% extends "dialog.html" %}
{% set icon = "lock-check-outline" %}
{% set tone = "success" %}

{% block title %}Passwort geändert{% endblock %}
{% block message %}Wir haben dich auf allen Geräten abgemeldet. Melde dich mit deinem neuen Passwort an.{% endblock %}
{% block english_message %}You are signed out on all devices. Sign in with your new password.{% endblock %}
