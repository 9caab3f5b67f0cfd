{% extends "dialog.html" %}
{% from "icons.html" import render_icon %}
{% from "macros.html" import render_notice %}
{% set icon = "flag-outline" %}

{% set reason_labels = {
  "animal_welfare": "Tierschutz · Animal welfare",
  "species_protection": "Artenschutz · Species protection",
  "fraud": "Betrug · Fraud",
  "harassment": "Beleidigung · Harassment",
  "spam": "Spam",
  "rights_violation": "Fremde Fotos oder Daten · Rights violation",
  "child_safety": "Gefahr für Minderjährige · Child safety",
  "other": "Anderer Verstoß · Other",
} %}

{% macro render_attributes(name) -%}
id="{{ name }}" name="{{ name }}" aria-describedby="{{ name }}-hint" aria-invalid="{{ (name in invalid_fields) | lower }}"
{%- endmacro %}

{% macro render_hint(name, german_text, english_text) %}
<p id="{{ name }}-hint" class="hint"{% if name in invalid_fields %} role="alert"{% endif %}>
  {{ german_text }} <span lang="en">{{ english_text }}</span>
</p>
{% endmacro %}

{% block title %}Inhalt melden{% endblock %}
{% block message %}Du hältst etwas auf Sonnenplatz für rechtswidrig? Sag es uns, auch ohne Konto. Jede Meldung prüft ein Mensch.{% endblock %}
{% block english_message %}Report illegal content without an account. A person reviews every report.{% endblock %}

{% block action %}
<form method="post" action="/report">
  {% if is_rate_limited %}
  {{ render_notice("danger", "timer-sand", "Zu viele Meldungen", "Versuch es in einer Stunde noch einmal.", "Too many reports. Try again in an hour.") }}
  {% elif invalid_fields %}
  {{ render_notice("danger", "alert-outline", "Noch nicht gesendet", "Bitte prüf die markierten Angaben.", "Please check the marked fields.") }}
  {% endif %}
  <input type="hidden" name="client_id" value="{{ client_id }}">

  <label for="location">Wo steht der Inhalt? <span lang="en">Where is it?</span></label>
  <input {{ render_attributes("location") }} value="{{ values.get('location', '') }}" required>
  {{ render_hint("location", "Link oder genaue Beschreibung, bis 1.000 Zeichen", "Link or exact description") }}

  <label for="reason">Grund <span lang="en">Reason</span></label>
  <div class="select">
    <select {{ render_attributes("reason") }} required>
      <option value="">Bitte wählen</option>
      {% for reason in reasons %}
      <option value="{{ reason }}"{% if values.get("reason") == reason %} selected{% endif %}>{{ reason_labels[reason] }}</option>
      {% endfor %}
    </select>
    {{ render_icon("chevron-down") }}
  </div>
  {{ render_hint("reason", "Wähl, was am besten passt", "Choose the closest match") }}

  <label for="details">Begründung <span lang="en">Explanation</span></label>
  <textarea {{ render_attributes("details") }} rows="5" required>{{ values.get("details", "") }}</textarea>
  {{ render_hint("details", "Warum ist der Inhalt rechtswidrig? Bis 5.000 Zeichen", "Why is it illegal?") }}

  <label for="name">Dein Name <span lang="en">Your name</span></label>
  <input {{ render_attributes("name") }} value="{{ values.get('name', '') }}" autocomplete="name" maxlength="100">
  {{ render_hint("name", "Name und E-Mail sind Pflicht, außer bei Gefahr für Minderjährige", "Name and e-mail are required, except for child safety") }}

  <label for="email">E-Mail-Adresse <span lang="en">E-mail address</span></label>
  <input {{ render_attributes("email") }} value="{{ values.get('email', '') }}" type="email" autocomplete="email">
  {{ render_hint("email", "Eine gültige Adresse für Bestätigung und Entscheidung", "A valid address for the receipt and the decision") }}

  <label class="checkbox">
    <input {{ render_attributes("good_faith") }} type="checkbox" required{% if values.get("good_faith") %} checked{% endif %}>
    <span>Meine Angaben sind nach bestem Wissen richtig und vollständig <span lang="en">I believe in good faith that this report is accurate and complete</span></span>
  </label>
  {{ render_hint("good_faith", "Pflichtangabe nach Art. 16 DSA", "Required by Article 16 DSA") }}

  <button class="button">Meldung senden <span lang="en">Send report</span></button>
</form>
{% endblock %}
