{# One panel: the title, a German message, its English translation and an action. #}
{% extends "base.html" %}

{% block content %}
<section class="panel">
  <h1>{{ self.title() }}</h1>
  <p>{% block message required %}{% endblock %}</p>
  <p class="secondary" lang="en">{% block english_message required %}{% endblock %}</p>
  {% block action %}
  <a class="button" href="sonnenplatz://">App öffnen <span lang="en">Open the app</span></a>
  {% endblock %}
</section>
{% endblock %}
