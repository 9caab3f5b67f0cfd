{% extends "base.html" %}

{% block head %}<link rel="stylesheet" href="/static/legal.css?v={{ RELEASE }}">{% endblock %}

{% block content %}
<article class="panel">
  <h1>{{ self.title() }}</h1>
  <p class="secondary" lang="en">{% block english_summary required %}{% endblock %}</p>
  {% block text required %}{% endblock %}
</article>
{% endblock %}
