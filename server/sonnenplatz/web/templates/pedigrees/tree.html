{# Draws a `PedigreeAnimal`. #}
{% from "icons.html" import render_icon %}
{% from "macros.html" import render_portrait %}

{% macro render_name(animal) %}
<strong>{{ animal.name }} {{ render_icon("gender-" ~ animal.sex) if animal.sex != "unknown" }}</strong>
{% endmacro %}

{% macro render_card(animal, role) %}
<div class="card{{ ' dashed' if not animal or animal.is_external }}" role="group" aria-label="{{ role }}">
  {% if not animal %}
  <span class="portrait">{{ render_icon("help") }}</span>
  <span class="secondary">unbekannt<br><span lang="en">unknown</span></span>
  {% elif animal.is_external %}
  <span class="portrait">{{ render_icon("link-variant-off") }}</span>
  {{ render_name(animal) }}
  <span class="secondary">extern<br><span lang="en">external</span></span>
  {% else %}
  {{ render_portrait(animal.photo_id, animal.name) }}
  {{ render_name(animal) }}
  <span class="secondary">{{ animal.morph or animal.custom_species_name or animal.species.german_name }}</span>
  {% if animal.birth_date %}
  <span class="secondary">{{ animal.birth_date.year }}</span>
  {% endif %}
  {% endif %}
</div>
{% endmacro %}

{% macro render_branch(parent, role) %}
<div class="branch">
  {{ render_card(parent, role) }}
  {% if parent and (parent.father or parent.mother) %}
  <div class="connector"></div>
  <div class="pair grandparents">
    {{ render_card(parent.father, "Großvater") }}
    {{ render_card(parent.mother, "Großmutter") }}
  </div>
  {% endif %}
</div>
{% endmacro %}

{% macro render_tree(animal) %}
<div class="tree">
  {{ render_card(animal, "Tier") }}
  <div class="connector"></div>
  <div class="pair parents">
    {{ render_branch(animal.father, "Vater") }}
    {{ render_branch(animal.mother, "Mutter") }}
  </div>
</div>
{% endmacro %}
