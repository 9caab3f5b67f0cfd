{% extends "base.html" %}
{% from "pedigrees/tree.html" import render_tree %}
{% set sex_labels = {"male": "1.0 Männlich", "female": "0.1 Weiblich", "unknown": "0.0.1 Unbestimmt"} %}
{% set date_formats = {"day": "%d.%m.%Y", "month": "%m/%Y", "year": "%Y"} %}

{% block title %}Stammbaum von {{ animal.name }}{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/pedigree.css">
{% endblock %}

{% block content %}
<div class="headline">
  <h1>{{ animal.name }}</h1>
  <p>Stammbaum · <span lang="en">Pedigree</span></p>
</div>

<div class="validity">
  <strong>Gültig · <span lang="en">Valid</span></strong>
  <span>Geteilt von · <span lang="en">Shared by</span> <b>{{ keeper_name }}</b></span>
</div>

{{ render_tree(animal) }}

<dl class="panel animal-facts">
  <div>
    <dt>Art <span lang="en">Species</span></dt>
    {% if animal.species %}
    <dd>{{ animal.species.german_name }} <i>{{ animal.species.scientific_name }}</i></dd>
    {% else %}
    <dd>{{ animal.custom_species_name }}</dd>
    {% endif %}
  </div>
  {% if animal.morph %}
  <div>
    <dt>Farbform <span lang="en">Morph</span></dt>
    <dd>{{ animal.morph }}</dd>
  </div>
  {% endif %}
  <div>
    <dt>Geschlecht <span lang="en">Sex</span></dt>
    <dd>{{ sex_labels[animal.sex] }} <span lang="en">{{ animal.sex | capitalize }}</span></dd>
  </div>
  {% if animal.birth_date %}
  <div>
    <dt>Geboren <span lang="en">Born</span></dt>
    <dd>{{ animal.birth_date.strftime(date_formats[animal.birth_date_precision]) }}</dd>
  </div>
  {% endif %}
</dl>

<div class="headline">
  <p class="secondary">Die Angaben stammen von der Person, die den Stammbaum teilt. Sonnenplatz prüft sie nicht.</p>
  <p class="secondary" lang="en">The keeper provided these details. Sonnenplatz does not verify them.</p>
  <a class="button" href="sonnenplatz://share/pedigree/{{ token }}">In der App öffnen <span lang="en">Open in the app</span></a>
</div>
{% endblock %}
