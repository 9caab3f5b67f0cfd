{% extends "dialog.html" %}
{% set icon = "timer-sand" %}
{% block title %}Gerade ist viel los{% endblock %}
{% block message %}Von deinem Anschluss kamen zu viele Anfragen. Versuch es in einer Minute noch einmal.{% endblock %}
{% block english_message %}Too many requests. Try again in a minute.{% endblock %}
{% block action %}
<a class="button" href="">Neu laden <span lang="en">Reload</span></a>
{% endblock %}
