{% extends "share.html" %}
{% from "macros.html" import render_animal_facts, render_fact, render_notice, render_photos %}
{% block title %}Herkunftsnachweis {{ proof.number }}{% endblock %}
{% block app_path %}proof/{{ token }}{% endblock %}
{% block columns %}
<div class="stack">
  <div class="headline">
    <h1>Herkunftsnachweis</h1>
    <p lang="en">Proof of origin</p>
  </div>
  {% if proof.is_revoked %}
  {{ render_notice("danger", "close-circle", "Widerrufen", "Dieser Nachweis gilt nicht mehr.", "Revoked. This proof no longer applies.") }}
  {% else %}
  {{ render_notice("success", "check-circle", "Gültig", "Vergleiche die Angaben mit dem Dokument.", "Valid. Compare the details with the document.") }}
  {% endif %}
</div>
{% if proof.photo_id %}
<div class="visual">{{ render_photos([proof.photo_id]) }}</div>
{% endif %}
<div class="stack">
  <dl class="panel facts">
    {{ render_fact("Nummer", "Number", proof.number, is_figure=true) }}
    {{ render_fact("Datum", "Date", proof.issued_on | format_date, is_figure=true) }}
    {{ render_fact("Ausgestellt von", "Issued by", proof.issuer_name or "Gelöschtes Konto") }}
  </dl>
  {{ render_animal_facts(proof.facts) }}
  <div class="secondary">
    Erklärung der abgebenden Person. Kein behördliches Dokument und kein Ersatz für eine EU-Bescheinigung. Sonnenplatz prüft die Angaben nicht.
    <p lang="en">The seller's declaration. Not an official document and no substitute for an EU certificate. Sonnenplatz does not verify the details.</p>
  </div>
</div>
{% endblock %}
