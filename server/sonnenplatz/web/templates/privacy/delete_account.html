{% extends "dialog.html" %}
{% set icon = "account-remove-outline" %}
{% set tone = "danger" %}

{% block title %}Konto löschen{% endblock %}
{% block message %}Wir löschen dein Konto sofort und endgültig. Deine Daten kannst du vorher in der App exportieren.{% endblock %}
{% block english_message %}We delete your account at once and for good. You can export your data in the app first.{% endblock %}

{% block action %}
<h2>Das wird gelöscht</h2>
<p>Profil, Tiere mit allen Einträgen, Zucht, Anzeigen, Beiträge, erhaltene Bewertungen, Fotos und PDFs.</p>
<p class="secondary" lang="en">Deleted: profile, animals with all entries, breeding records, listings, posts, ratings received, photos and PDFs.</p>

<h2>Das bleibt</h2>
{% include "privacy/retained_data.html" %}
<p class="secondary" lang="en">Kept without your name: chat texts for your partners, other people's replies, the stars you gave, the status of your proofs and, for 6 months, reported content. Buyers and sellers keep their own documents.</p>

<p><strong>Ein laufendes Abo musst du selbst im App Store oder bei Google Play kündigen.</strong></p>
<p class="secondary" lang="en">Cancel a subscription yourself in the App Store or on Google Play.</p>

<form id="form" method="post" action="/delete-account#form">
  <label for="email">E-Mail-Adresse <span lang="en">E-mail address</span></label>
  <input id="email" name="email" inputmode="email" autocomplete="username" autocapitalize="none"
         required value="{{ email }}" aria-invalid="{{ (error == 'email') | lower }}">
  {% if error == "email" %}
  <p class="hint" role="alert">Gib deine E-Mail-Adresse ein <span lang="en">Enter your e-mail address</span></p>
  {% endif %}

  <label for="password">Passwort <span lang="en">Password</span></label>
  <input id="password" name="password" type="password" autocomplete="current-password" required
         aria-invalid="{{ (error == 'credentials') | lower }}">
  {% if error == "credentials" %}
  <p class="hint" role="alert">E-Mail-Adresse oder Passwort stimmt nicht <span lang="en">The address or password is incorrect</span></p>
  {% elif error == "rate_limit" %}
  <p class="hint" role="alert">Zu viele Versuche. Versuch es später noch einmal <span lang="en">Too many attempts. Try again later</span></p>
  {% endif %}

  <label class="checkbox">
    <input name="confirmation" type="checkbox" required>
    <span>Ich will mein Konto endgültig löschen <span lang="en">I want to delete my account for good</span></span>
  </label>
  {% if error == "confirmation" %}
  <p class="hint" role="alert">Bitte bestätige das Löschen <span lang="en">Please confirm the deletion</span></p>
  {% endif %}

  <button class="button danger">Konto löschen <span lang="en">Delete account</span></button>
  <button class="button plain" formaction="/delete-account/password-reset#form" formnovalidate>
    Passwort vergessen? <span lang="en">Forgot your password?</span>
  </button>
</form>
{% endblock %}
