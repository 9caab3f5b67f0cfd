{% extends "legal/layout.html" %}

{% block title %}Open-Source-Lizenzen{% endblock %}
{% block english_summary %}The open-source packages that the app is built with.{% endblock %}

{% block text %}
<p>Die App entsteht mit diesen Paketen. Danke an alle, die daran arbeiten.</p>
{% for license in licenses %}
<details>
  <summary>
    {{ license.packages[0] }}
    {% if license.packages | length > 1 %}
    <span class="secondary">+ {{ license.packages | length - 1 }}</span>
    {% endif %}
  </summary>
  <p class="secondary">{{ license.packages | join(", ") }}</p>
  <pre lang="en">{{ license.text }}</pre>
</details>
{% endfor %}
{% endblock %}
