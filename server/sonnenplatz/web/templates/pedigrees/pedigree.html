{% extends "share.html" %}
{% from "macros.html" import render_animal_facts, render_notice %}
{% from "pedigrees/tree.html" import render_tree %}
{% block title %}Stammbaum von {{ animal.name }}{% endblock %}
{% block app_path %}pedigree/{{ token }}{% endblock %}
{% block columns %}
<div class="stack">
  <div class="headline">
    <h1>{{ animal.name }}</h1>
    <p>Stammbaum · <span lang="en">Pedigree</span></p>
  </div>
  {{ render_notice("success", "check-circle", "Gültig", "Geteilt von " ~ keeper_name, "Valid. Shared by its keeper.") }}
</div>
<div class="visual">{{ render_tree(animal) }}</div>
<div class="stack">
  {{ render_animal_facts(animal) }}
  <div class="secondary">
    Die Angaben stammen von der Person, die den Stammbaum teilt. Sonnenplatz prüft sie nicht.
    <p lang="en">The keeper provided these details. Sonnenplatz does not verify them.</p>
  </div>
</div>
{% endblock %}
