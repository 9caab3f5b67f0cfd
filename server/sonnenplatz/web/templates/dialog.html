{# One panel: a title, a message in two languages and an action. The page sets `icon` and may set `tone`. #}
{% extends "base.html" %}
{% from "icons.html" import render_icon %}
{% block head %}<link rel="stylesheet" href="/static/dialog.css?v={{ RELEASE }}">{% endblock %}
{% block content %}
<section class="panel">
  <header class="dialog-header">
    <div class="dialog-icon tone-{{ tone | default('accent') }}">{{ render_icon(icon) }}</div>
    <h1>{{ self.title() }}</h1>
    <p>{% block message required %}{% endblock %}</p>
    <p class="secondary" lang="en">{% block english_message required %}{% endblock %}</p>
  </header>
  {% block action %}
  <a class="button" href="sonnenplatz://">App öffnen <span lang="en">Open the app</span></a>
  {% endblock %}
</section>
{% endblock %}
