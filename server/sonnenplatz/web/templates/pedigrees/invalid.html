{% extends "dialog.html" %}
{% set icon = "link-variant-off" %}

{% block title %}Dieser Link ist nicht gültig{% endblock %}
{% block message %}Der Stammbaum wird nicht mehr geteilt, oder der Link ist unvollständig. Frag nach einem neuen QR-Code.{% endblock %}
{% block english_message %}This link is not valid. The pedigree is no longer shared, or the link is incomplete. Ask for a new QR code.{% endblock %}
