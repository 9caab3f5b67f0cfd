{% set title_font = "Solway, Rockwell, 'Roboto Slab', Georgia, serif" %}
{% set body_font = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif" %}
{% set taglines = {
  "de": "Markt, Tierakte und Community für Reptilienfans",
  "en": "Market, records and community for reptile keepers",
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
        .text { color: #f3e7d1 !important; }
        .secondary { color: #c2ad8b !important; border-color: #3b2e1f !important; }
      }
    </style>
  </head>
  <body class="background" style="margin: 0; background: #faf5ea">
    <table role="presentation" class="background" width="100%" cellpadding="0" cellspacing="0" style="background: #faf5ea; font-family: {{ body_font }}">
      <tr>
        <td align="center" style="padding: 32px 16px">
          {# Mail clients block images and SVG, so the mark consists of two rounded boxes. #}
          <div style="width: 32px; height: 18px; border-radius: 16px 16px 0 0; background: #e8a33a"></div>
          <div style="width: 54px; height: 12px; border-radius: 14px 14px 2px 2px; background: #6a5740"></div>
          <p class="text" style="margin: 8px 0 24px; color: #33251a; font: 800 20px/26px {{ title_font }}">Sonnenplatz</p>
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed">
            <tr>
              <td class="panel" align="left" style="padding: 32px 24px; border: 1px solid #e5d9c2; border-radius: 18px; background: #fffdf7; word-wrap: break-word">
                <h1 class="text" style="margin: 0; color: #33251a; font: 800 26px/32px {{ title_font }}">{{ content.heading }}</h1>
                {% for paragraph in content.paragraphs %}
                <p class="text" style="margin: 16px 0 0; color: #33251a; font-size: 16px; line-height: 24px; white-space: pre-line">{{ paragraph }}</p>
                {% endfor %}
                {% if button_url %}
                <a href="{{ button_url }}" style="display: block; margin-top: 24px; padding: 15px 24px; border-radius: 26px; background: #e8a33a; color: #2a1c0d; font-size: 16px; font-weight: 700; line-height: 22px; text-align: center; text-decoration: none">{{ content.button_label }}</a>
                {% endif %}
                {% if content.footnote %}
                <p class="secondary" style="margin: 24px 0 0; padding-top: 16px; border-top: 1px solid #e5d9c2; color: #6a5740; font-size: 13px; line-height: 18px">{{ content.footnote }}</p>
                {% endif %}
              </td>
            </tr>
          </table>
          <p class="secondary" style="margin: 24px 0 0; color: #6a5740; font-size: 13px; line-height: 18px">{{ taglines[language] }}</p>
          <p style="margin: 8px 0 0; font-size: 13px; line-height: 18px"><a class="secondary" href="{{ imprint_url }}" style="color: #6a5740">{{ imprint_label }}</a></p>
        </td>
      </tr>
    </table>
  </body>
</html>
