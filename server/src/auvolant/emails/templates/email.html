<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #0f131c; color: #dfe2ef; font: 16px/1.5 Inter, Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; padding: 24px; border-radius: 24px; background: #1c1f29">
      <p style="margin: 0; color: #ffe399; font-weight: 700">Auvolant</p>
      <h1 style="margin: 8px 0 16px; font-size: 24px; line-height: 1.25">{{ content.subject }}</h1>
      {% for paragraph in content.paragraphs %}
      <p style="margin: 0 0 16px">{{ paragraph }}</p>
      {% endfor %}
      {% if content.code %}
      <p style="margin: 0 0 16px; padding: 16px; border-radius: 14px; background: #0f131c; color: #ffe399; font-size: 28px; font-weight: 700; letter-spacing: 4px; text-align: center">{{ content.code }}</p>
      {% endif %}
      {% if content.rows %}
      <table style="width: 100%; margin: 0 0 16px; border-collapse: collapse; color: #dfe2ef">
        {% for label, amount in content.rows %}
        <tr{% if loop.last %} style="color: #ffe399; font-weight: 700"{% endif %}>
          <td style="padding: 4px 0">{{ label }}</td>
          <td style="padding: 4px 0; text-align: right; white-space: nowrap">{{ amount }}</td>
        </tr>
        {% endfor %}
      </table>
      {% endif %}
      {% if content.footnote %}
      <p style="margin: 0; color: #a3a8ba; font-size: 14px">{{ content.footnote }}</p>
      {% endif %}
    </div>
  </body>
</html>
