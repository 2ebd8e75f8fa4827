{% extends "templates/page.html" %}

{% block title %}Job not available{% endblock %}

{% block content %}
<h1>This job isn’t available</h1>
<p class="muted">The link may be incomplete, or the job may have been removed. You can browse open jobs in the app.</p>
<a class="button" href="jobfinch://">Open Jobfinch</a>
{% endblock %}
