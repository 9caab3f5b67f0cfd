{# The page behind a shared link. On a wide screen, its `.visual` element gets the left column. #}
{% extends "base.html" %}
{% block head %}
<link rel="stylesheet" href="/static/share.css?v={{ RELEASE }}">
<link rel="stylesheet" href="/static/tree.css?v={{ RELEASE }}">
{% endblock %}
{% block content %}
<div class="stack columns">
  {% block columns required %}{% endblock %}
</div>
<div class="action-bar">
  <a class="button" href="sonnenplatz://share/{% block app_path required %}{% endblock %}">In der App öffnen <span lang="en">Open in the app</span></a>
</div>
{% endblock %}
