{% extends "document.html" %}
{% import "macros/ui.html" as ui with context %}

{% block title %}That didn't work{% endblock %}

{% block body %}
<main class="centered-page">
  {% call ui.card() %}
  {{ ui.brand() }}
  <h1>{{ self.title() }}</h1>
  {{ ui.notice(message, "red", "circle-alert", role="alert") }}
  {{ ui.link_button("/backoffice/", "Go to the back office") }}
  {% endcall %}
</main>
{% endblock %}
