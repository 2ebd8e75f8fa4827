{% extends "templates/page.html" %}
{% set error_messages = {
  "invalid_email": "Enter an email address like name@example.com.",
  "code_incorrect": "That code isn’t right. Check it and try again.",
  "code_expired": "That code no longer works. Ask for a new one.",
  "rate_limited": "Too many attempts. Please try again later.",
  "no_account": "No Jobfinch account uses this address, so there is nothing to delete.",
} %}
{% macro render_error() %}
{% if error_code %}
<p class="error" role="alert">{{ error_messages[error_code] }}</p>
{% endif %}
{% endmacro %}
{% block title %}Delete your account{% endblock %}
{% block head %}
<style>
  label { display: block; margin: 20px 0 6px; font-weight: 600; }
  input { width: 100%; padding: 13px; border: 1px solid var(--muted); border-radius: 14px; background: var(--surface); color: inherit; font: inherit; }
  ul { padding-left: 20px; }
  li { margin: 6px 0; }
  .error { margin: 6px 0 0; color: var(--danger); }
  .destructive { background: var(--danger); }
</style>
{% endblock %}
{% block content %}
{% if step == "email" %}
<h1>Delete your account</h1>
<ul>
  <li>You are signed out, alerts stop, and employers no longer see your details.</li>
  <li>After {{ purge_days }} days, your CV, photo, cover letters, messages and everything else about you are permanently deleted.</li>
  <li>Only the job and status history of each application is kept, without your name.</li>
</ul>
<form method="post">
  <label for="email">Email</label>
  <input id="email" name="email" inputmode="email" autocomplete="email" autocapitalize="none" value="{{ email }}" required />
  {{ render_error() }}
  <button class="button">Email me a code</button>
</form>
{% elif step == "code" %}
<h1>Check your email</h1>
<p class="muted">We sent a 6-digit code to {{ email }}.</p>
<form method="post">
  <input type="hidden" name="email" value="{{ email }}" />
  <label for="code">Code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus />
  {{ render_error() }}
  <button class="button destructive">Delete my account</button>
</form>
<p><a href="">Start again</a></p>
{% else %}
<h1>Your account will be deleted</h1>
<p>We have sent the date to {{ email }}. Until then, you can sign in to the app and choose “Keep my account”.</p>
{% endif %}
{% endblock %}
