{% extends "dialog.html" %}
{% set icon = "cloud-off-outline" %}
{% block title %}Das hat nicht geklappt{% endblock %}
{% block message %}Wir können die Seite gerade nicht laden. An deinem Link liegt es nicht. Versuch es gleich noch einmal.{% endblock %}
{% block english_message %}We cannot load this page right now. Your link is not the cause. Try again shortly.{% endblock %}
{% block action %}
<a class="button" href="">Neu laden <span lang="en">Reload</span></a>
{% endblock %}
