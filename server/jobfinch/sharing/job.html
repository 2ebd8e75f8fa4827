{% extends "templates/page.html" %}
{% set page_title = job.title ~ " at " ~ job.company.name %}
{% set summary = [job.region.name, type_label, job.salary_text] | select | join(" · ") %}

{% macro render_text(text) %}
{% for kind, lines in split_text_blocks(text) %}
{% if kind == "list" %}
<ul class="list" dir="auto">{% for line in lines %}<li>{{ line }}</li>{% endfor %}</ul>
{% else %}
{% for line in lines %}
<p class="{{ kind }}" dir="auto">{{ line }}</p>
{% endfor %}
{% endif %}
{% endfor %}
{% endmacro %}

{% block title %}{{ page_title }}{% endblock %}

{% block head %}
<link rel="canonical" href="{{ posting.url }}" />
<meta name="description" content="{{ summary }}" />
<meta property="og:site_name" content="Jobfinch" />
<meta property="og:type" content="website" />
<meta property="og:url" content="{{ posting.url }}" />
<meta property="og:title" content="{{ page_title }}" />
<meta property="og:description" content="{{ summary }}" />
{% if job.company.logo_url %}
<meta property="og:image" content="{{ posting.hiringOrganization.logo }}" />
{% endif %}
{% if job.is_open %}
<script type="application/ld+json">{{ posting | tojson }}</script>
{% else %}
<meta name="robots" content="noindex" />
{% endif %}
<style>
  .company { display: flex; align-items: center; gap: 12px; margin: 12px 0 16px; line-height: 22px; }
  .company img { width: 44px; height: 44px; border: 1px solid var(--border); border-radius: 12px; background: #fff; object-fit: contain; }
  .facts { display: grid; grid-template-columns: 1fr 1fr; gap: 14px; margin: 0; padding: 14px; border: 1px solid var(--border); border-radius: 14px; }
  .facts dt { color: var(--muted); font-size: 13px; }
  .facts dd { margin: 0; font-size: 15px; font-weight: 600; }
  .facts .wide { grid-column: 1 / -1; }
  .closed { margin: 0 0 16px; padding: 12px 14px; border-radius: 14px; background: var(--field); }
  .hint { margin: 8px 0 0; font-size: 13px; text-align: center; }
  .paragraph, .list { margin: 8px 0; }
  .heading { margin: 16px 0 8px; font-weight: 600; }
  .list { padding-inline-start: 20px; }
  .list li { margin: 4px 0; }
  .skills { display: flex; flex-wrap: wrap; gap: 8px; margin: 0; padding: 0; list-style: none; }
  .skills li { padding: 4px 10px; border-radius: 8px; background: var(--field); font-size: 14px; font-weight: 600; }
</style>
{% endblock %}

{% block content %}
{% if not job.is_open %}
<p class="closed"><strong>This job has closed.</strong> It no longer takes applications.</p>
{% endif %}
<h1 dir="auto">{{ job.title }}</h1>
<p class="company">
  {% if job.company.logo_url %}
  <img src="{{ posting.hiringOrganization.logo }}" alt="" />
  {% endif %}
  <span><strong>{{ job.company.name }}</strong><br /><span class="muted">{{ job.industry.name }}</span></span>
</p>
<dl class="facts">
  <div><dt>Region</dt><dd>{{ job.region.name }}</dd></div>
  <div><dt>Type</dt><dd>{{ type_label }}</dd></div>
  {% if job.is_open %}
  <div><dt>Apply by</dt><dd>{{ job.deadline.day }} {{ job.deadline.strftime("%B %Y") }}</dd></div>
  {% endif %}
  {% if job.salary_text %}
  <div{% if job.salary_text | length > 30 %} class="wide"{% endif %}><dt>Salary</dt><dd>{{ job.salary_text }}</dd></div>
  {% endif %}
</dl>
<a class="button" href="jobfinch://jobs/{{ job.id }}">Open in Jobfinch</a>
<p class="hint muted">{{ "Apply with your CV" if job.is_open else "See similar jobs" }} in the phone app.</p>
<h2>About the job</h2>
{{ render_text(job.description) }}
{% if job.requirements %}
<h2>Requirements</h2>
{{ render_text(job.requirements) }}
{% endif %}
{% if job.skills %}
<h2>Skills</h2>
<ul class="skills">
  {% for skill in job.skills %}
  <li>{{ skill.name }}</li>
  {% endfor %}
</ul>
{% endif %}
{% endblock %}
