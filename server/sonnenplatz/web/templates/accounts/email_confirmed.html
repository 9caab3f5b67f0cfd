{% extends "dialog.html" %}
{% set icon = "email-check-outline" %}
{% set tone = "success" %}

{% block title %}Adresse bestätigt{% endblock %}
{% block message %}Schön, dass du dabei bist. In der App geht es weiter.{% endblock %}
{% block english_message %}Your address is confirmed. Continue in the app.{% endblock %}
