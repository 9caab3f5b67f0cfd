{% extends "dialog.html" %}
{% set icon = "help" %}
{% set tone = "danger" %}
{% block title %}Nachweis unbekannt{% endblock %}
{% block message %}Zu diesem Code gibt es keinen Herkunftsnachweis. Prüf, ob der Link vollständig ist, und frag sonst bei der abgebenden Person nach.{% endblock %}
{% block english_message %}Unknown: no proof of origin exists for this code. Check that the link is complete, or else ask the seller.{% endblock %}
{% block action %}{% endblock %}
