{% extends "templates/page.html" %}
{% block title %}Sign-in expired{% endblock %}
{% block content %}
<h1>This sign-in has expired</h1>
<p class="muted">Close this page, then tap “Continue with Google” in Jobfinch again.</p>
{% endblock %}
