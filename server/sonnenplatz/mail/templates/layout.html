{% set title_font = "Solway, Rockwell, 'Roboto Slab', Georgia, serif" %}
{% set body_font = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif" %}
{% set taglines = {
  "de": "Der Treffpunkt für alle, die Reptilien halten, züchten oder suchen",
  "en": "The meeting place for everyone who keeps, breeds or looks for reptiles",
} %}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ content.subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .background { background: #14100b !important; }
        .panel { background: #221a12 !important; border-color: #3b2e1f !important; }
        .quote { background: #30251a !important; }
        .text { color: #f3e7d1 !important; }
        .secondary { color: #c2ad8b !important; border-color: #3b2e1f !important; }
      }
      @media (max-width: 389px) {
        .panel { padding: 24px 16px !important; }
        h1 { font-size: 22px !important; line-height: 28px !important; }
      }
    </style>
  </head>
  <body class="background" style="margin: 0; background: #faf5ea">
    <table role="presentation" class="background" width="100%" cellpadding="0" cellspacing="0" style="background: #faf5ea; font-family: {{ body_font }}">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <img src="cid:{{ mark_content_id }}" alt="" width="64" height="64" style="display: block">
          <p class="text" style="margin: 8px 0 24px; color: #33251a; font: 800 20px/26px {{ title_font }}">Sonnenplatz</p>
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed">
            <tr>
              <td class="panel" align="left" style="padding: 32px 24px; border: 1px solid #e5d9c2; border-radius: 18px; background: #fffdf7; word-wrap: break-word">
                <h1 class="text" style="margin: 0; color: #33251a; font: 800 26px/32px {{ title_font }}">{{ content.heading }}</h1>
                {% for paragraph in content.paragraphs %}
                <p class="text" style="margin: 16px 0 0; color: #33251a; font-size: 16px; line-height: 24px; white-space: pre-line">{{ paragraph }}</p>
                {% endfor %}
                {% if content.quote %}
                <div class="quote" style="margin-top: 16px; padding: 12px 16px; border-radius: 12px; background: #f1e6cf">
                  <p class="secondary" style="margin: 0; color: #6a5740; font-size: 11px; font-weight: 600; letter-spacing: 1.3px; line-height: 14px; text-transform: uppercase">{{ content.quote.label }}</p>
                  <p class="text" style="margin: 4px 0 0; color: #33251a; font-size: 16px; line-height: 24px; white-space: pre-line">{{ content.quote.text }}</p>
                </div>
                {% endif %}
                {% if button_url %}
                <a href="{{ button_url }}" style="display: block; margin-top: 24px; padding: 15px 24px; border-radius: 26px; background: #e8a33a; color: #2a1c0d; font-size: 16px; font-weight: 700; line-height: 22px; text-align: center; text-decoration: none">{{ content.button_label }}</a>
                {% endif %}
                {% if content.footnote %}
                <p class="secondary" style="margin: 24px 0 0; padding-top: 16px; border-top: 1px solid #e5d9c2; color: #6a5740; font-size: 13px; line-height: 18px">{{ content.footnote }}</p>
                {% endif %}
              </td>
            </tr>
          </table>
          <p class="secondary" style="margin: 24px 0 0; color: #6a5740; font-size: 13px; line-height: 18px; text-wrap: balance">{{ taglines[language] }}</p>
          <p style="margin: 8px 0 0; font-size: 13px; line-height: 18px"><a class="secondary" href="{{ imprint_url }}" style="color: #6a5740">{{ imprint_label }}</a></p>
        </td>
      </tr>
    </table>
  </body>
</html>
