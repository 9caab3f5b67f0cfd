{% extends "dialog.html" %}
{% set icon = "cellphone" %}
{% block title %}Willkommen am Sonnenplatz{% endblock %}
{% block message %}Der Treffpunkt für alle, die Reptilien halten, züchten oder suchen. Markt, Tiere und Community findest du in der App.{% endblock %}
{% block english_message %}The meeting place for everyone who keeps, breeds or looks for reptiles. Continue in the app.{% endblock %}
