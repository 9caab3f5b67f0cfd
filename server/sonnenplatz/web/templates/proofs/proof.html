{% extends "base.html" %}
{% set facts = proof.facts %}

{% block title %}Herkunftsnachweis {{ proof.number }}{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/pedigree.css">
<link rel="stylesheet" href="/static/proof.css">
{% endblock %}

{% block content %}
<div class="headline">
  <h1>Herkunftsnachweis</h1>
  <p lang="en">Proof of origin</p>
</div>

{% if proof.is_revoked %}
<div class="validity revoked">
  <strong>Widerrufen · <span lang="en">Revoked</span></strong>
  <span>Dieser Nachweis gilt nicht mehr. <span lang="en">This proof no longer applies.</span></span>
</div>
{% else %}
<div class="validity">
  <strong>Gültig · <span lang="en">Valid</span></strong>
  <span>Vergleich die Angaben mit dem Dokument. <span lang="en">Compare the details with the document.</span></span>
</div>
{% endif %}

{% if proof.photo_id %}
<img class="proof-photo" src="/media/{{ proof.photo_id }}/medium" alt="Foto des Tieres">
{% endif %}

<dl class="panel animal-facts">
  <div>
    <dt>Nummer <span lang="en">Number</span></dt>
    <dd>{{ proof.number }}</dd>
  </div>
  <div>
    <dt>Ausgestellt am <span lang="en">Issued on</span></dt>
    <dd>{{ format_date(proof.issued_on) }}</dd>
  </div>
  <div>
    <dt>Ausgestellt von <span lang="en">Issued by</span></dt>
    {% if proof.issuer_name %}
    <dd>{{ proof.issuer_name }}</dd>
    {% else %}
    <dd>Gelöschtes Konto <span lang="en">Deleted account</span></dd>
    {% endif %}
  </div>
  <div>
    <dt>Art <span lang="en">Species</span></dt>
    {% if facts.species %}
    <dd>{{ facts.species.german_name }} <i>{{ facts.species.scientific_name }}</i></dd>
    {% else %}
    <dd>{{ facts.custom_species_name }}</dd>
    {% endif %}
  </div>
  {% if facts.morph %}
  <div>
    <dt>Farbform <span lang="en">Morph</span></dt>
    <dd>{{ facts.morph }}</dd>
  </div>
  {% endif %}
  <div>
    <dt>Geschlecht <span lang="en">Sex</span></dt>
    <dd>{{ sex_texts[facts.sex].german }} <span lang="en">{{ sex_texts[facts.sex].english | capitalize }}</span></dd>
  </div>
  {% if facts.birth_date %}
  <div>
    <dt>Geboren <span lang="en">Born</span></dt>
    <dd>{{ format_date(facts.birth_date, facts.birth_date_precision) }}</dd>
  </div>
  {% endif %}
</dl>

<div class="headline">
  <p class="secondary">Erklärung der abgebenden Person. Kein behördliches Dokument und kein Ersatz für eine EU-Bescheinigung. Sonnenplatz prüft die Angaben nicht.</p>
  <p class="secondary" lang="en">The seller's declaration. Not an official document and no substitute for an EU certificate. Sonnenplatz does not verify the details.</p>
  <a class="button" href="sonnenplatz://share/proof/{{ token }}">In der App öffnen <span lang="en">Open in the app</span></a>
</div>
{% endblock %}
