{% from "macros.html" import render_notice %}
{% if protection.is_proof_required %}
{% set papers, english_papers = ("EU-Bescheinigung", "EU certificate") if protection.is_certificate_required else ("Herkunftsnachweis", "proof of origin") %}
{% set registration, english_registration = ("Haltung meldepflichtig", "keeping must be registered") if protection.is_registration_required else ("keine Meldepflicht", "no registration") %}
{{ render_notice(
  "info",
  "file-certificate-outline",
  "Geschützt nach Anhang " ~ protection.eu_annex if protection.eu_annex in ("A", "B") else "In Deutschland besonders geschützt",
  papers ~ " nötig, " ~ registration,
  "Protected: " ~ english_papers ~ " required, " ~ english_registration,
) }}
{% elif not protection.is_checked %}
{{ render_notice("accent", "help-circle", "Schutzstatus nicht geprüft", "Die Art kann geschützt sein. Klär das vor der Übergabe.", "The species may be protected. Find out before the handover.") }}
{% endif %}
{% if protection.is_dangerous %}
{{ render_notice("accent", "alert-outline", "Gilt als gefährliches Tier", "Je nach Bundesland kann die Haltung eingeschränkt oder verboten sein.", "Dangerous: state law may restrict or prohibit keeping it.") }}
{% endif %}
