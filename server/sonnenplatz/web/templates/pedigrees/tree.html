{# Draws a `PedigreeAnimal`. The page includes /static/pedigree.css. #}

{% macro render_card(animal, role) %}
<div class="card{{ ' dashed' if not animal or animal.is_external }}">
  <span class="role">{{ role }}</span>
  {% if animal and animal.photo_id %}
  <img class="portrait" src="/media/{{ animal.photo_id }}/small" alt="">
  {% else %}
  <span class="portrait" aria-hidden="true">{{ animal.name[0] | upper if animal else "?" }}</span>
  {% endif %}
  {% if not animal %}
  <span>unbekannt<br><span lang="en">unknown</span></span>
  {% else %}
  <strong>{{ animal.name }} <span class="sex">{{ {"male": "♂︎", "female": "♀︎"}.get(animal.sex, "") }}</span></strong>
  {% if animal.is_external %}
  <span>extern<br><span lang="en">external</span></span>
  {% else %}
  <span>{{ animal.morph or animal.custom_species_name or animal.species.german_name }}</span>
  {% endif %}
  {% if animal.birth_date %}
  <span>{{ animal.birth_date.year }}</span>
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
