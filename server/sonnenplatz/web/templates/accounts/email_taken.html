{% extends "dialog.html" %}
{% set icon = "email-alert-outline" %}
{% set tone = "danger" %}

{% block title %}Diese Adresse ist vergeben{% endblock %}
{% block message %}Inzwischen nutzt sie ein anderes Konto. Deine bisherige Adresse gilt weiter.{% endblock %}
{% block english_message %}Another account now uses this address. Your current one stays valid.{% endblock %}
