{% extends "dialog.html" %}
{% set icon = "check" %}
{% set tone = "success" %}

{% block title %}Konto gelöscht{% endblock %}
{% block message %}Danke für deine Zeit bei uns. Mit deiner Adresse kannst du dich jederzeit neu registrieren.{% endblock %}
{% block english_message %}Your account is deleted. You can sign up again with your address at any time.{% endblock %}
{% block action %}{% endblock %}
