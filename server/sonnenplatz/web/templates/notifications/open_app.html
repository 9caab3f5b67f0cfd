{% extends "dialog.html" %}
{% set icon = "cellphone" %}

{% block title %}Weiter geht’s in der App{% endblock %}
{% block message %}Öffne diesen Link auf dem Handy, auf dem du Sonnenplatz nutzt. Alle Mitteilungen findest du dort auch hinter der Glocke im Markt.{% endblock %}
{% block english_message %}Open this link on the phone that has Sonnenplatz. All notifications are also behind the bell in the market.{% endblock %}
{% block action %}
<a class="button" href="sonnenplatz://share/notification?{{ query }}">In der App öffnen <span lang="en">Open in the app</span></a>
{% endblock %}
