{% extends "base.html" %}

{% block title %}Mails{% endblock %}

{% block content %}
<div class="stack">
  <h1>Mails</h1>
  {% for mail in mails %}
  <article class="panel">
    <h2><a href="/dev/mails/{{ mail.id }}">{{ mail.subject }}</a></h2>
    <p class="secondary">{{ mail.to }} · {{ mail.received_at.astimezone().strftime("%Y-%m-%d %H:%M:%S") }}</p>
  </article>
  {% else %}
  <p class="panel" lang="en">No mail yet. Sign up in the app, then reload this page.</p>
  {% endfor %}
</div>
{% endblock %}
