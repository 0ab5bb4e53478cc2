{# The frame of a signed-in page. Its blocks (title, subtitle, back_link, actions, content) can use `ui` and `forms`. #}
{% extends "document.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}

{% block body %}
{% set current_path = request.url.path %}
<div class="shell">
  <aside class="sidebar">
    {{ ui.brand() }}
    <nav aria-label="Sections">
      {% for heading, links in navigation.items() %}
      <p class="nav-heading">{{ heading }}</p>
      {% for link in links %}
      <a href="{{ link.path }}" {% if current_path.startswith(link.path) %}aria-current="page"{% endif %}>
        {{ ui.icon(link.icon) }}{{ link.label }}
      </a>
      {% endfor %}
      {% endfor %}
    </nav>
    {% call(form) forms.form("/backoffice/sign-out", class="account") %}
    <div><strong>{{ staff.name }}</strong><small>{{ staff.email }}</small></div>
    <button class="button text" aria-label="Sign out" title="Sign out">{{ ui.icon("log-out") }}</button>
    {% endcall %}
  </aside>
  <main>
    <header class="page-header">
      <div>
        {% block back_link %}{% endblock %}
        <h1>{{ self.title() }}</h1>
        <p class="secondary">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="row">{% block actions %}{% endblock %}</div>
    </header>
    {% if flash and flash.refused_form %}
    {{ ui.notice(flash.message, "red", "circle-alert", role="alert") }}
    {% elif flash %}
    {{ ui.notice(flash.message, "green", "circle-check", role="status") }}
    {% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
<form id="action-form" method="post">{{ forms.hidden("csrf_token", csrf_token) }}</form>
{% endblock %}
