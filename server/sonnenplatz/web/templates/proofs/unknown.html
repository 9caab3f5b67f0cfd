{% extends "dialog.html" %}

{% block title %}Nachweis unbekannt{% endblock %}
{% block message %}Zu diesem Code wurde bei Sonnenplatz kein Herkunftsnachweis ausgestellt. Prüf, ob der Link vollständig ist.{% endblock %}
{% block english_message %}Unknown proof. No proof of origin was issued on Sonnenplatz for this code. Check that the link is complete.{% endblock %}
