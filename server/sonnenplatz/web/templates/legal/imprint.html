{% extends "legal/layout.html" %}

{% block title %}Impressum und Kontakt{% endblock %}
{% block english_summary %}Legal notice and contact. You can write to us in German or English.{% endblock %}

{% block text %}
<h2>Anbieter nach § 5 DDG</h2>
{% include "legal/operator.html" %}
{% if operator.details %}
<p>{{ operator.details }}</p>
{% endif %}

<h2>Kontaktstelle</h2>
<p>Unter <a href="mailto:{{ operator.email }}">{{ operator.email }}</a> erreichst du uns auf Deutsch oder Englisch. Die Adresse ist auch unsere zentrale Kontaktstelle für Behörden und für Nutzerinnen und Nutzer nach Art. 11 und 12 des Gesetzes über digitale Dienste (DSA).</p>

<h2>Inhalte melden</h2>
<p>Anzeigen, Beiträge und Bewertungen stammen von den Mitgliedern. Hältst du etwas für rechtswidrig, tippe in der App auf „Melden“ oder nutze ohne Konto unser <a href="/report">Meldeformular</a>.</p>

<h2>Gewerbliche Anbieter</h2>
<p>Wer auf Sonnenplatz gewerblich verkauft, hat ein eigenes Impressum. Du findest es auf der jeweiligen Profilseite.</p>
{% endblock %}
