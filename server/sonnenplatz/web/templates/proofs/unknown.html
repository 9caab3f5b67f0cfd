{% extends "base.html" %}

{% block title %}Nachweis unbekannt{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/pedigree.css">
<link rel="stylesheet" href="/static/proof.css">
{% endblock %}

{% block content %}
<div class="headline">
  <h1>Herkunftsnachweis</h1>
  <p lang="en">Proof of origin</p>
</div>

<div class="validity unknown">
  <strong>Unbekannt · <span lang="en">Unknown</span></strong>
  <span>Zu diesem Code gibt es keinen Nachweis. <span lang="en">No proof exists for this code.</span></span>
</div>

<div class="headline">
  <p>Prüf, ob der Link vollständig ist, und frag sonst bei der abgebenden Person nach.</p>
  <p class="secondary" lang="en">Check that the link is complete, or else ask the seller.</p>
</div>
{% endblock %}
