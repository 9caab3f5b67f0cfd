{% extends "dialog.html" %}
{% set icon = "tag-off-outline" %}

{% block title %}Diese Anzeige ist nicht mehr verfügbar{% endblock %}
{% block message %}Sie wurde verkauft, pausiert oder gelöscht. In der App findest du weitere Tiere und Zubehör aus deiner Nähe.{% endblock %}
{% block english_message %}This listing was sold, paused or deleted. The app has more animals and accessories near you.{% endblock %}
