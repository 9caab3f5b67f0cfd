{% extends "share.html" %}
{% from "icons.html" import render_icon %}
{% from "macros.html" import render_fact, render_notice, render_photos, render_sex_fact %}
{% from "pedigrees/tree.html" import render_tree %}
{% set species = listing.species %}
{% set category_labels = {
  "terrarium": "Terrarien",
  "lighting_heating": "Licht & Wärme",
  "food": "Futter",
  "decoration": "Einrichtung",
  "other": "Sonstiges",
} %}
{% block title %}{{ listing.title }}{% endblock %}
{% block app_path %}listing/{{ listing.id }}{% endblock %}
{% block head %}
{{ super() }}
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
{% block columns %}
{% if listing.photo_ids %}
<div class="visual">{{ render_photos(listing.photo_ids) }}</div>
{% endif %}
<div class="headline">
  <h1>{{ listing.title }}</h1>
  {% if species %}
  <p>{{ species.german_name }} · <i>{{ species.scientific_name }}</i></p>
  {% else %}
  <p>Zubehör · {{ category_labels[listing.accessory_category] }}</p>
  {% endif %}
  <p class="price-row">
    <strong class="figure">{{ price }}</strong>
    <span>{{ render_icon("map-marker-outline") }} {{ listing.postcode }} {{ listing.city }}</span>
  </p>
</div>
<div class="stack">
  {% if listing.is_reserved %}
  {{ render_notice("accent", "bookmark-outline", "Reserviert", "Schon jemandem zugesagt, aber noch nicht verkauft.", "Reserved, but not sold yet.") }}
  {% endif %}
  {% if species %}
  <dl class="panel facts">
    {{ render_sex_fact(listing.sex) }}
    {% if listing.birth_date %}
    {% set label, english_label = ("Geschlüpft", "Hatched") if species.reproduction_mode == "egg_laying" else ("Geboren", "Born") %}
    {{ render_fact(label, english_label, listing.birth_date | format_date(listing.birth_date_precision), is_figure=true) }}
    {% endif %}
    {{ render_fact("Farbform", "Morph", listing.morph) }}
    {{ render_fact("Unterart", "Subspecies", listing.subspecies) }}
  </dl>
  {% include "listings/protection.html" %}
  {% endif %}
  {% include "listings/seller.html" %}
  {% if listing.description %}
  <section>
    <h2>Beschreibung</h2>
    <p class="user-text">{{ listing.description }}</p>
  </section>
  {% endif %}
  {% if pedigree and (pedigree.father or pedigree.mother) %}
  <section class="stack">
    <h2>Stammbaum</h2>
    {{ render_tree(pedigree) }}
  </section>
  {% endif %}
</div>
{% endblock %}
