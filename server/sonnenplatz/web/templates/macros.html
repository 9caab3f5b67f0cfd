{% from "icons.html" import render_icon %}

{% macro render_notice(tone, icon, title, message, english_message) %}
<div class="notice tone-{{ tone }}">
  {{ render_icon(icon) }}
  <div>
    <strong>{{ title }}</strong>
    <p>{{ message }}</p>
    <p lang="en">{{ english_message }}</p>
  </div>
</div>
{% endmacro %}

{% macro render_portrait(photo_id, name) %}
{% if photo_id %}
<img class="portrait" src="/media/{{ photo_id }}/small" alt="">
{% else %}
<span class="portrait tone-accent" aria-hidden="true">{{ name[0] | upper }}</span>
{% endif %}
{% endmacro %}

{% macro render_photos(photo_ids) %}
<div class="photos">
  {% for photo_id in photo_ids %}
  <a href="/media/{{ photo_id }}/large">
    <img src="/media/{{ photo_id }}/medium" alt="Foto {{ loop.index }} von {{ loop.length }}" loading="{{ 'eager' if loop.first else 'lazy' }}">
    {% if loop.length > 1 %}
    <span class="photo-counter" aria-hidden="true">{{ loop.index }} / {{ loop.length }}</span>
    {% endif %}
  </a>
  {% endfor %}
</div>
{% endmacro %}

{# A row of `<dl class="facts">`. A call block adds a second line to the value. #}
{% macro render_fact(label, english_label, value, is_figure=false) %}
{% if value %}
<div>
  <dt>{{ label }} <span class="secondary" lang="en">{{ english_label }}</span></dt>
  <dd><span{% if is_figure %} class="figure"{% endif %}>{{ value }}</span> {{ caller() if caller is defined }}</dd>
</div>
{% endif %}
{% endmacro %}

{% macro render_sex_fact(sex) %}
{% call render_fact("Geschlecht", "Sex", SEX_TEXTS[sex].german) %}
<span class="secondary" lang="en">{{ SEX_TEXTS[sex].english | capitalize }}</span>
{% endcall %}
{% endmacro %}

{# `animal` is a `PedigreeAnimal` or a `ProofFacts`. #}
{% macro render_animal_facts(animal) %}
<dl class="panel facts">
  {% if animal.species %}
  {% call render_fact("Art", "Species", animal.species.german_name) %}
  <i class="secondary">{{ animal.species.scientific_name }}</i>
  {% endcall %}
  {% else %}
  {{ render_fact("Art", "Species", animal.custom_species_name) }}
  {% endif %}
  {{ render_fact("Farbform", "Morph", animal.morph) }}
  {{ render_sex_fact(animal.sex) }}
  {% if animal.birth_date %}
  {{ render_fact("Geburtsdatum", "Date of birth", animal.birth_date | format_date(animal.birth_date_precision), is_figure=true) }}
  {% endif %}
</dl>
{% endmacro %}
