<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f5f6fa; color: #12172a; font: 16px/24px -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; padding: 24px; border: 1px solid #e1e5ee; border-radius: 16px; background: #ffffff">
      <p style="margin: 0; color: #2553d6; font-size: 20px; font-weight: 700">Jobfinch</p>
      {% for paragraph in paragraphs %}
      <p style="margin: 16px 0 0; white-space: pre-line">{{ paragraph }}</p>
      {% if loop.first and code is defined %}
      <p style="margin: 16px 0 0; padding: 16px; border-radius: 14px; background: #e7edff; color: #1f47b8; font-size: 32px; font-weight: 700; letter-spacing: 6px; line-height: 40px; text-align: center">{{ code }}</p>
      {% endif %}
      {% endfor %}
    </div>
  </body>
</html>
