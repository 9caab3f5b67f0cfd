{% extends "dialog.html" %}
{% set icon = "email-check-outline" %}
{% set tone = "success" %}

{% block title %}Adresse geändert{% endblock %}
{% block message %}Ab jetzt meldest du dich mit deiner neuen E-Mail-Adresse an.{% endblock %}
{% block english_message %}From now on, sign in with your new e-mail address.{% endblock %}
