<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title required %}{% endblock %} · Sonnenplatz</title>
    <link rel="icon" href="/static/mark.svg" type="image/svg+xml">
    <link rel="stylesheet" href="/static/base.css?v={{ RELEASE }}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="brand">
      <img src="/static/mark.svg" alt="" width="40" height="40">
      Sonnenplatz
    </header>
    <main>
      {% block content required %}{% endblock %}
    </main>
    <footer class="site-footer">
      <a href="/legal/imprint">Impressum</a>
      <a href="/legal/privacy">Datenschutz</a>
      <a href="/report{% if page_url is defined %}?location={{ page_url | urlencode }}{% endif %}">Inhalt melden</a>
      <a href="/legal/terms">Nutzungsbedingungen</a>
      <a href="/delete-account">Konto löschen</a>
      <a href="/legal/ranking">Ranking und Bewertungen</a>
    </footer>
  </body>
</html>
