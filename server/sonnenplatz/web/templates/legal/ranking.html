{% extends "legal/layout.html" %}

{% block title %}Ranking und Bewertungen{% endblock %}
{% block english_summary %}How listings are ranked and how ratings work. The German text applies.{% endblock %}

{% block text %}
<h2>Welche Anzeigen du siehst</h2>
<p>Der Markt zeigt alle aktiven Anzeigen, die zu deiner Suche und deinen Filtern passen. Die Suche vergleicht deine Wörter mit Titel, Morph, Unterart, Artnamen, Tiergruppe, Geschlecht und Zubehör-Kategorie. Den Umkreis messen wir als Luftlinie zwischen den Mittelpunkten der Postleitzahlgebiete.</p>
<p>„Ähnliche Anzeigen“ sind solche derselben Art oder Zubehör-Kategorie, danach solche derselben Tiergruppe.</p>
<p>Es fehlen nur Anzeigen gesperrter Konten und von Mitgliedern, die du blockiert hast oder die dich blockiert haben.</p>

<h2>In welcher Reihenfolge</h2>
<p>Zuerst kommen gesponserte Anzeigen, der jüngste Boost oben. Dann folgen alle übrigen, die neueste zuerst. Es zählt die erste Veröffentlichung: Bearbeiten oder Pausieren schiebt eine Anzeige nicht nach oben. Sortierst du nach Preis oder Entfernung, haben gesponserte Anzeigen keinen Vorrang.</p>
<p>Bewertungen, Abzeichen und dein bisheriges Verhalten ändern die Reihenfolge nicht.</p>

<h2>Was „Gesponsert“ bedeutet</h2>
<p>Die bezahlten Tarife enthalten Boosts: {{ tier_limits["plus"].boosts_per_month }} im Monat bei Plus, {{ tier_limits["pro"].boosts_per_month }} bei Pro. Ein Boost stellt eine Anzeige 72 Stunden lang nach vorn. Sie trägt dann den Hinweis „Gesponsert“ und erscheint nur, wenn sie zu deinen Filtern passt.</p>

<h2>Wer bewerten kann</h2>
<p>Bewerten kann nur, wen die verkaufende Person beim Abschluss einer Anzeige aus ihren Chatpartnern als Käufer gewählt hat: einmal je Kauf, innerhalb von 60 Tagen, mit 1 bis 5 Sternen. Ob Zahlung und Übergabe wirklich stattgefunden haben, können wir nicht prüfen. Bei „Anderweitig verkauft“ gibt es keine Bewertung.</p>
<p>Wer verkauft, kann Bewertungen nicht löschen und sie auch nicht verhindern, indem er den Käufer blockiert oder die Anzeige löscht.</p>

<h2>Wie der Durchschnitt entsteht</h2>
<p>Alle Bewertungen zählen gleich viel, gute wie schlechte. Wer noch keine hat, erscheint als „Neu“. Wir entfernen eine Bewertung nur, wenn sie gegen das Gesetz oder die <a href="/legal/terms">Nutzungsbedingungen</a> verstößt.</p>

<h2>Was die Abzeichen bedeuten</h2>
<p>Das <strong>grüne Siegel</strong> ist kostenlos. Dafür hat unsere Moderation mindestens einen dieser Nachweise gesehen: Erlaubnis nach § 11 Tierschutzgesetz, Sachkundenachweis, Vereinsmitgliedschaft, Bestandsmeldung oder Gewerbeanmeldung.</p>
<p><strong>Plus</strong> und <strong>Pro</strong> zeigen nur ein bezahltes Abo an. Sie sagen nichts über Tiere oder Zuverlässigkeit.</p>
{% endblock %}
