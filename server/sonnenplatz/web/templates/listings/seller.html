{% from "icons.html" import render_icon %}
{% from "macros.html" import render_portrait %}
{% set seller = listing.seller %}
<section class="panel seller" aria-label="Anbieter">
  {{ render_portrait(seller.avatar_id, seller.display_name) }}
  <div>
    <strong>
      {{ seller.display_name }}
      {% if seller.verified %}
      <span role="img" title="Verifiziert">{{ render_icon("check-decagram") }}</span>
      {% endif %}
    </strong>
    <p class="secondary seller-facts">
      {% if seller.rating_count %}
      <span>{{ render_icon("star") }} {{ seller.rating_avg | format_decimal("0.0") }} ({{ seller.rating_count | format_decimal }})</span>
      {% endif %}
      <span>{{ "Gewerblich" if seller.seller_type == "commercial" else "Privat" }} · dabei seit {{ seller.created_at.year }}</span>
    </p>
  </div>
  {% if seller.seller_type == "commercial" %}
  <p class="secondary user-text imprint">{{ seller.imprint }}</p>
  {% endif %}
</section>
