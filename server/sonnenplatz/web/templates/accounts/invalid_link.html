{% extends "dialog.html" %}
{% set icon = "link-variant-off" %}

{% block title %}Dieser Link gilt nicht mehr{% endblock %}
{% block message %}Er ist abgelaufen oder wurde schon benutzt. In der App kannst du einen neuen anfordern.{% endblock %}
{% block english_message %}This link has expired or was already used. Request a new one in the app.{% endblock %}
