{% extends "legal/layout.html" %}

{% block title %}Nutzungsbedingungen{% endblock %}
{% block english_summary %}Terms of use. The German text applies.{% endblock %}

{% block text %}
<p class="secondary">Fassung {{ version }}</p>

<h2>1. Worum es geht</h2>
<p>Sonnenplatz ist ein Marktplatz, ein Tierbuch und eine Community für die Terraristik in Deutschland. Anbieter ist {{ operator.name }}, {{ operator.address }} („wir“).</p>
<p>Wir bringen Menschen zusammen, verkaufen aber selbst weder Tiere noch Zubehör. Kaufverträge schließt ihr untereinander. An Zahlung und Übergabe sind wir nicht beteiligt.</p>

<h2>2. Dein Konto</h2>
<p>Mach wahre Angaben und halte dein Passwort geheim. Minderjährige brauchen die Zustimmung ihrer Eltern. Tiere darfst du erst ab 18 Jahren anbieten.</p>
<p>Verkaufst du gewerblich, gib das in deinem Profil an und hinterlege dein Impressum. Für Verbraucherinformationen und eine Erlaubnis nach § 11 Tierschutzgesetz bist du selbst verantwortlich. Bei Käufen von privat gilt das Verbraucherschutzrecht nicht, insbesondere kein Widerrufsrecht.</p>

<h2>3. Tier- und Artenschutz</h2>
<ul>
  <li>Biete nur Tiere an, die dir gehören und aus legaler Herkunft stammen. Beschreibe Art, Alter und Gesundheit wahrheitsgemäß.</li>
  <li>Arten mit Handelsverbot lassen sich nicht inserieren. Wer das mit einer falschen Artangabe umgeht, verstößt gegen diese Bedingungen.</li>
  <li>Für Arten aus Anhang A der EU-Artenschutzverordnung brauchst du eine EU-Bescheinigung. Geschützte Arten brauchen einen Herkunftsnachweis und müssen meist der Behörde gemeldet werden.</li>
  <li>Beachte die Regeln deines Bundeslands für gefährliche Tiere und sorge für einen tiergerechten Transport. Wirbeltiere darfst du ohne Einwilligung der Erziehungsberechtigten nicht an Personen unter 16 Jahren abgeben.</li>
</ul>
<p>Unsere Hinweise zu Schutzstatus und Schlupfterminen sind eine Orientierung und keine Rechts- oder Fachberatung. Verbindliche Auskunft gibt deine Naturschutzbehörde.</p>

<h2>4. Was nicht erlaubt ist</h2>
<ul>
  <li>Rechtswidrige Inhalte, Tierquälerei und alles, was Minderjährige gefährdet</li>
  <li>Betrug, irreführende Anzeigen, gefälschte Nachweise und erfundene oder gekaufte Bewertungen</li>
  <li>Beleidigungen, Drohungen, Hass und Belästigung</li>
  <li>Spam, themenfremde Werbung und das automatisierte Auslesen des Dienstes</li>
  <li>Fotos, Texte oder persönliche Daten anderer ohne deren Erlaubnis</li>
</ul>

<h2>5. Deine Inhalte</h2>
<p>Deine Texte und Fotos bleiben deine. Du erlaubst uns, sie unentgeltlich zu speichern, zu verkleinern und in der App sowie auf den von dort geteilten Seiten zu zeigen, solange sie eingestellt sind. Ein Foto wird nur dann mit deinem Anzeigenamen zum Kanalbild, wenn du dem beim Foto-Event zugestimmt hast.</p>

<h2>6. Nachweise und Abzeichen</h2>
<p>Ein Herkunftsnachweis ist eine Erklärung der verkaufenden Person. Er ist kein amtliches Dokument und ersetzt keine EU-Bescheinigung. Sein QR-Code zeigt, ob er so ausgestellt und ob er widerrufen wurde; seinen Inhalt prüfen wir nicht.</p>
<p>Das grüne Siegel bedeutet, dass unsere Moderation mindestens einen Nachweis des Züchters gesehen hat. Es ist keine Garantie für ein Tier oder ein Geschäft, und wir können es wieder entziehen.</p>

<h2>7. Tarife</h2>
<p>Sonnenplatz ist kostenlos. Plus und Pro erweitern die Grenzen; Pro enthält außerdem die Zuchtverwaltung.</p>
<table>
  <tr><td></td><th scope="col">Free</th><th scope="col">Plus</th><th scope="col">Pro</th></tr>
  {% for label, limit_name in [
    ("Aktive und pausierte Anzeigen", "listings"),
    ("Tierprofile", "animals"),
    ("Fotos je Anzeige", "photos_per_listing"),
    ("Boosts im Monat", "boosts_per_month"),
  ] %}
  <tr>
    <th scope="row">{{ label }}</th>
    {% for limit in tier_limits.values() | map(attribute=limit_name) %}
    <td>{{ "beliebig" if limit is none else limit }}</td>
    {% endfor %}
  </tr>
  {% endfor %}
</table>
<p>Abos kaufst und kündigst du im App Store oder bei Google Play. Preis, Laufzeit und dein Widerrufsrecht siehst du dort vor dem Kauf. Nicht genutzte Boosts verfallen am Monatsende. Endet ein Abo, löschen wir nichts: Anzeigen über der Grenze werden pausiert, Tierprofile bleiben lesbar.</p>
<p>Wie Boosts die Reihenfolge beeinflussen, steht unter <a href="/legal/ranking">Ranking und Bewertungen</a>.</p>

<h2>8. Meldungen und Moderation</h2>
<p>Verstöße meldest du in der App oder im <a href="/report">Meldeformular</a>. Du bekommst eine Eingangsbestätigung und später unsere Entscheidung. Jede Meldung prüft ein Mensch. Automatisch prüfen wir Anzeigen nur auf Handelsverbote und fehlende Pflichtangaben.</p>
<p>Je nach Schwere und Häufigkeit entfernen wir Inhalte, widerrufen Nachweise, entziehen das Siegel oder sperren das Konto. Betroffene erfahren die Maßnahme und ihren Grund.</p>
<p>Gegen jede Entscheidung kannst du sechs Monate lang kostenlos Widerspruch einlegen: Schreib an <a href="mailto:{{ operator.email }}">{{ operator.email }}</a>. Der Weg zu einer Streitbeilegungsstelle nach Art. 21 DSA und zu den Gerichten bleibt dir offen.</p>

<h2>9. Haftung</h2>
<p>Wir haften unbeschränkt bei Vorsatz und grober Fahrlässigkeit, bei Schäden an Leben, Körper und Gesundheit und nach dem Produkthaftungsgesetz. Bei leichter Fahrlässigkeit haften wir nur für Pflichten, ohne die der Vertrag nicht erfüllt werden kann, und nur für den typischen, vorhersehbaren Schaden. Deine gesetzlichen Rechte bei Mängeln bleiben unberührt.</p>

<h2>10. Ende und Änderungen</h2>
<p>Du kannst den Vertrag jederzeit beenden, indem du dein Konto löschst. Ein Abo musst du zusätzlich im Store kündigen. Wir können mit einer Frist von vier Wochen kündigen, frühestens zum Ende eines bezahlten Zeitraums, aus wichtigem Grund auch fristlos.</p>
<p>Über wesentliche Änderungen dieser Bedingungen informieren wir dich vorher. Es gilt deutsches Recht; zwingende Verbraucherrechte deines Wohnsitzlands bleiben dir erhalten.</p>
{% endblock %}
