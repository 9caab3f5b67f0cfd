{% extends "dialog.html" %}
{% set icon = "email-outline" %}

{% block title %}Schau in dein Postfach{% endblock %}
{% block message %}Wenn es zu <strong>{{ email }}</strong> ein Konto gibt, ist ein Link für ein neues Passwort unterwegs. Damit kannst du dein Konto dann löschen.{% endblock %}
{% block english_message %}If this address has an account, a link for a new password is on its way. You can then delete your account with it.{% endblock %}

{% block action %}
<a class="button" href="/delete-account">Zurück <span lang="en">Back</span></a>
{% endblock %}
