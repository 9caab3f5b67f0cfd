{% extends "dialog.html" %}
{% set icon = "compass-outline" %}
{% block title %}Diese Seite gibt es nicht{% endblock %}
{% block message %}Prüf, ob der Link vollständig ist. Markt, Tiere und Community findest du in der App.{% endblock %}
{% block english_message %}This page does not exist. Check that the link is complete.{% endblock %}
