{% extends "dialog.html" %}
{% set icon = "email-outline" %}

{% block title %}Fast geschafft{% endblock %}
{% block message %}Bestätige, dass <strong>{{ email }}</strong> deine Adresse ist.{% endblock %}
{% block english_message %}Confirm that this e-mail address is yours.{% endblock %}

{% block action %}
<form method="post">
  <button class="button">Adresse bestätigen <span lang="en">Confirm address</span></button>
</form>
{% endblock %}
