{% extends "base.html" %}
{% set seller = listing.seller %}
{% set species = listing.species %}
{% set sex_labels = {"male": "1.0 Männlich", "female": "0.1 Weiblich", "unknown": "0.0.1 Unbestimmt"} %}

{% macro render_fact(label, english_label, value) %}
{% if value %}
<div class="panel">
  <dt>{{ label }} · <span lang="en">{{ english_label }}</span></dt>
  <dd>{{ value }}</dd>
</div>
{% endif %}
{% endmacro %}

{% block title %}{{ listing.title }}{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/listing.css">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Sonnenplatz">
<meta property="og:locale" content="de_DE">
<meta property="og:url" content="{{ page_url }}">
<meta property="og:title" content="{{ listing.title }} · {{ price }}">
<meta property="og:description" content="{{ [species and species.german_name, listing.city, preview_description] | select | join(' · ') }}">
{% if preview_image_url %}
<meta property="og:image" content="{{ preview_image_url }}">
<meta name="twitter:card" content="summary_large_image">
{% endif %}
{% endblock %}

{% block content %}
{% if listing.photo_ids %}
<div class="photos" role="group" aria-label="Fotos" tabindex="0">
  {% for photo_id in listing.photo_ids %}
  <img src="/media/{{ photo_id }}/medium" alt="Foto {{ loop.index }} von {{ loop.length }}" loading="{{ 'eager' if loop.first else 'lazy' }}">
  {% endfor %}
</div>
{% endif %}

<div class="listing-headline">
  <h1>{{ listing.title }}</h1>
  {% if species %}
  <p>{{ species.german_name }} · <i>{{ species.scientific_name }}</i></p>
  {% endif %}
  <p class="price-row"><strong>{{ price }}</strong> {{ listing.postcode }} {{ listing.city }}</p>
</div>

{% if listing.is_reserved %}
<p class="notice"><b>Reserviert</b> · <span lang="en">Reserved</span></p>
{% endif %}

{% if species %}
<dl class="facts">
  {{ render_fact("Geschlecht", "Sex", sex_labels[listing.sex]) }}
  {% if species.reproduction_mode == "egg_laying" %}
  {{ render_fact("Geschlüpft", "Hatched", birth_date) }}
  {% else %}
  {{ render_fact("Geboren", "Born", birth_date) }}
  {% endif %}
  {{ render_fact("Farbform", "Morph", listing.morph) }}
  {{ render_fact("Unterart", "Subspecies", listing.subspecies) }}
</dl>
{% endif %}

{% if protection and protection.is_certificate_required %}
<p class="notice"><b>Geschützte Art: EU-Bescheinigung nötig</b><br><span lang="en">Protected species: EU certificate required</span></p>
{% elif protection and protection.is_proof_required %}
<p class="notice"><b>Geschützte Art: Herkunftsnachweis nötig</b><br><span lang="en">Protected species: proof of origin required</span></p>
{% endif %}
{% if protection and protection.is_dangerous %}
<p class="notice"><b>Gefährliches Tier: Haltung je nach Bundesland eingeschränkt</b><br><span lang="en">Dangerous animal: state law may restrict keeping it</span></p>
{% endif %}

{% if listing.description %}
<section>
  <h2>Beschreibung</h2>
  <p class="user-text">{{ listing.description }}</p>
</section>
{% endif %}

<section class="panel">
  <h2>{{ seller.display_name }}</h2>
  <p class="secondary">{{ "Gewerblich" if seller.seller_type == "commercial" else "Privat" }}{{ " · verifiziert" if seller.verified }} · dabei seit {{ seller.created_at.year }}</p>
  {% if seller.seller_type == "commercial" %}
  <p class="secondary user-text">{{ seller.imprint }}</p>
  {% endif %}
</section>

<div class="action-bar">
  <a class="button" href="sonnenplatz://share/listing/{{ listing.id }}">In der App öffnen <span lang="en">Open in the app</span></a>
</div>
{% endblock %}
