{% extends "legal/layout.html" %}

{% block title %}Datenschutzerklärung{% endblock %}
{% block english_summary %}Privacy policy. The German text applies.{% endblock %}

{% block text %}
<p class="secondary">Fassung {{ version }}</p>
<p>Wir verarbeiten nur die Daten, die Sonnenplatz zum Funktionieren braucht. Es gibt keine Werbenetzwerke und keine Nutzungsprofile, und wir verkaufen keine Daten. Unsere Webseiten setzen keine Cookies und laden nichts von Dritten.</p>

<h2>1. Wer verantwortlich ist</h2>
{% include "legal/operator.html" %}

<h2>2. Was wir für den Dienst speichern</h2>
<p>Diese Daten verarbeiten wir, um unseren Vertrag mit dir zu erfüllen (Art. 6 Abs. 1 lit. b DSGVO). Ohne die Kontodaten können wir kein Konto anlegen; alles Weitere ist freiwillig.</p>
<ul>
  <li><strong>Konto:</strong> E-Mail-Adresse, Passwort (nur als Hash), Anzeigename, Postleitzahl, Sprache, deine Anmeldungen sowie Zeitpunkt und Fassung deiner Zustimmung. Vor der ersten Tieranzeige speichern wir deine Bestätigung, dass du volljährig bist.</li>
  <li><strong>Profil:</strong> Bild, Beschreibung, ob du privat oder gewerblich verkaufst, und gegebenenfalls dein Impressum.</li>
  <li><strong>Markt:</strong> Anzeigen, Favoriten, gespeicherte Suchen, Käufe, Verkäufe und Bewertungen.</li>
  <li><strong>Tiere:</strong> Tierprofile mit Gewichten, Häutungen, Fütterungen und Tagebuch, Stammbäume, Verpaarungen und Gelege.</li>
  <li><strong>Chats und Community:</strong> Nachrichten mit Bildern und Lesestatus, Beiträge, abonnierte Kanäle, Mitteilungen und wen du blockiert hast. Chats sind nicht Ende-zu-Ende-verschlüsselt.</li>
  <li><strong>Herkunftsnachweise:</strong> Angaben zum Tier sowie Namen und Anschriften beider Seiten. Die Daten der kaufenden Person erhalten wir von der verkaufenden und verarbeiten sie im Interesse beider am Nachweis (Art. 6 Abs. 1 lit. f DSGVO).</li>
  <li><strong>Verifizierung:</strong> die Dokumente, die du einreichst, die Art der Nachweise und unsere Entscheidung.</li>
  <li><strong>Abo:</strong> dein Tarif und seine Laufzeit. Die Zahlung läuft über den App Store oder Google Play; Zahlungsdaten erhalten wir nicht.</li>
</ul>
<p>Aus jedem Foto entfernen wir beim Hochladen den Aufnahmeort und alle anderen Metadaten.</p>

<h2>3. Was andere sehen</h2>
<ul>
  <li>Mitglieder sehen dein Profil mit Abzeichen und Bewertungen, deine aktiven Anzeigen und deine Beiträge. Deine E-Mail-Adresse sehen sie nicht.</li>
  <li>Anzeigen stehen auf der Karte in der Mitte ihres Postleitzahlgebiets. Solange eine Anzeige aktiv ist, lässt sie sich über ihren Link auch ohne Konto öffnen. Die Nummer einer EU-Bescheinigung bleibt privat.</li>
  <li>Deine Tiere sind privat. Teilst du einen Stammbaum oder verknüpfst ihn mit einer aktiven Anzeige, zeigt er Name, Art, Morph, Geschlecht, Geburtsdatum und Foto der Tiere sowie deinen Anzeigenamen.</li>
  <li>Wer den QR-Code eines Herkunftsnachweises scannt, sieht Status, Nummer, Datum, Art, Morph, Geschlecht, Geburtsdatum, Foto und den Anzeigenamen der ausstellenden Person. Anschriften, die kaufende Person, Kennzeichnung und Bescheinigungsnummern erscheinen dort nie.</li>
  <li>Dokumente zur Verifizierung sieht nur unsere Moderation.</li>
</ul>
<p>Nur mit deiner Einwilligung (Art. 6 Abs. 1 lit. a DSGVO) zeigen wir dich als verifizierten Züchter auf der Karte oder dein Foto aus einem Foto-Event als Kanalbild. Du kannst sie jederzeit für die Zukunft widerrufen.</p>

<h2>4. Sicherheit und Moderation</h2>
<p>Hierfür stützen wir uns auf unser berechtigtes Interesse an einem sicheren Dienst und auf unsere Pflichten aus dem Gesetz über digitale Dienste (Art. 6 Abs. 1 lit. f und c DSGVO).</p>
<ul>
  <li>Bei einer Meldung speichern wir den Grund, die meldende Person und eine Kopie des Inhalts. Bei einer Chatnachricht gehören bis zu zehn Nachrichten davor dazu. Die betroffene Person erfährt nicht, wer gemeldet hat.</li>
  <li>Im Meldeformular erheben wir Name und E-Mail-Adresse, um dir Eingang und Entscheidung mitzuteilen.</li>
  <li>Geht es in einer Nachricht um Vorkasse oder einen anderen Messenger, erscheint automatisch ein Sicherheitshinweis. Dafür liest niemand mit.</li>
  <li>Um Missbrauch zu bremsen, zählen wir Anfragen je IP-Adresse, E-Mail-Adresse oder Konto. Die Zähler verfallen nach spätestens einem Tag.</li>
</ul>
<p>Über Meldungen und Verifizierungen entscheiden Menschen. Automatisierte Entscheidungen nach Art. 22 DSGVO gibt es nicht.</p>

<h2>5. Auf deinem Gerät</h2>
<p>Die App speichert deine Anmeldung, Einstellungen, zuletzt geladene Inhalte und noch nicht gesendete Einträge, damit sie auch offline funktioniert (§ 25 Abs. 2 Nr. 2 TDDDG). Deine letzten Suchbegriffe merkt sie sich nur auf dem Gerät, bis du sie entfernst oder dich abmeldest. Nach dem Löschen deines Kontos entfernt jedes angemeldete Gerät deine Tiere, Entwürfe, ungesendeten Einträge und Erinnerungen, sobald es online ist.</p>
<p>Nach Kamera, Standort und Mitteilungen fragt sie erst, wenn du die jeweilige Funktion nutzt. Deinen ungefähren Standort wandeln wir in eine Postleitzahl um, ohne ihn zu speichern. Ohne Freigabe gilt die Postleitzahl aus deinem Profil.</p>

<h2>6. Wer Daten erhält</h2>
<ul>
  <li><strong>Hosting und E-Mail-Versand:</strong> Dienstleister, die in unserem Auftrag arbeiten (Art. 28 DSGVO). Welche Benachrichtigungen du per E-Mail bekommst, stellst du in der App ein.</li>
  <li><strong>Sentry</strong> (Functional Software, Inc., USA) erhält Fehlerberichte und Angaben zur Stabilität der App mit App-Version, Gerätedaten und der zufälligen Kennung deines Kontos, aber ohne Nachrichtentexte (Art. 6 Abs. 1 lit. f DSGVO).</li>
  <li><strong>Apple oder Google</strong> liefern das Kartenbild, sobald du die Karte öffnest, und erfahren dabei deine IP-Adresse und den Kartenausschnitt (Art. 6 Abs. 1 lit. b DSGVO).</li>
</ul>
<p>Soweit dabei Daten in die USA gelangen, geschieht das auf Grundlage des EU-US Data Privacy Framework oder der Standardvertragsklauseln der EU.</p>

<h2>7. Wie lange wir speichern</h2>
<ul>
  <li>Konto und Inhalte: bis du dein Konto löschst. Eine gelöschte Anzeige ist sofort unsichtbar; ihre Chats und Bewertungen bleiben.</li>
  <li>Dokumente zur Verifizierung: bis zur Entscheidung.</li>
  <li>Hochgeladene Dateien, die du nirgends verwendest: 7 Tage.</li>
  <li>Das Archiv eines Datenexports: 7 Tage.</li>
  <li>Anmeldungen: 90 Tage nach der letzten Nutzung.</li>
</ul>
<p>Dein Konto löschst du in der App unter „Konto“ oder <a href="/delete-account">im Browser</a>, dort auch nach einer Sperrung. Profil, Tiere, Zucht, Anzeigen, Beiträge, erhaltene Bewertungen, Mitteilungen und Einstellungen entfernen wir sofort. Deine Dateien sind sofort unerreichbar und kurz darauf gelöscht. Vom Konto bleibt eine zufällige Kennung mit den Zeitpunkten von Registrierung, Zustimmung und Löschung. Außerdem bleibt erhalten:</p>
{% include "privacy/retained_data.html" %}

<h2>8. Deine Rechte</h2>
<p>Du hast das Recht auf Auskunft, Berichtigung, Löschung, Einschränkung der Verarbeitung und Datenübertragbarkeit (Art. 15 bis 20 DSGVO). In der App unter „Konto“ änderst du deine Angaben, lädst deine Daten mit Fotos und PDFs als Archiv herunter und löschst dein Konto. Für alles Weitere schreib an <a href="mailto:{{ operator.email }}">{{ operator.email }}</a>.</p>
<p><strong>Einer Verarbeitung aus berechtigtem Interesse kannst du aus Gründen deiner besonderen Situation jederzeit widersprechen (Art. 21 DSGVO).</strong></p>
<p>Außerdem kannst du dich bei einer Datenschutzaufsichtsbehörde beschweren, etwa an deinem Wohnort (Art. 77 DSGVO).</p>
{% endblock %}
