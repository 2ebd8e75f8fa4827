<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Jobfinch</title>
    <style>
      :root { color-scheme: light dark; --background: #f5f6fa; --surface: #fff; --field: #eceff5; --border: #e1e5ee; --text: #12172a; --muted: #5a6379; --accent: #2553d6; --on-accent: #fff; --danger: #b3261e; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #0c0f18; --surface: #161b29; --field: #202638; --border: #293044; --text: #f1f3f9; --muted: #a0a9bf; --accent: #86a4ff; --on-accent: #0c0f18; --danger: #ffa39b; }
      }
      * { box-sizing: border-box; }
      body { max-width: 640px; margin: 0 auto; padding: 16px 16px 48px; background: var(--background); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
      header { display: flex; align-items: center; gap: 10px; margin: 8px 0 20px; font-size: 18px; font-weight: 700; }
      header svg { width: 32px; height: 32px; }
      h1 { margin: 0 0 8px; font-size: 26px; line-height: 32px; }
      h2 { margin: 24px 0 8px; font-size: 18px; line-height: 24px; }
      a { color: var(--accent); }
      main { padding: 20px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
      main > :last-child { margin-bottom: 0; }
      .muted { color: var(--muted); }
      .button { display: block; width: 100%; margin-top: 16px; padding: 14px; border: 0; border-radius: 14px; background: var(--accent); color: var(--on-accent); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
    </style>
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <svg aria-hidden="true" viewBox="0 0 96 96"><rect width="96" height="96" rx="22" fill="#2553d6"/><path d="M70 31l13 6-13 6z" fill="#ffc53d"/><path d="M58 22a14 14 0 0 1 14 14v9c0 16-12 27-28 27H13l31-34v-2a14 14 0 0 1 14-14z" fill="#fff"/><path d="M47 44a10 10 0 0 1 10 8c0 7-6 12-14 12H29z" fill="#b9cbff"/><circle cx="61" cy="34" r="2.8" fill="#12172a"/></svg>
      Jobfinch
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
