{% extends "dialog.html" %}
{% set icon = "check" %}
{% set tone = "success" %}

{% block title %}Danke für deine Meldung{% endblock %}

{% block message %}
Sie hat die Nummer <strong>{{ report.reference }}</strong>.
{% if report.reporter_email %}
Bestätigung und Entscheidung schicken wir an {{ report.reporter_email }}.
{% endif %}
{% endblock %}

{% block english_message %}We have received your report under the number {{ report.reference }}.{% endblock %}

{% block action %}{% endblock %}
