{% extends "document.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}

{% block title %}Sign in{% endblock %}

{% block body %}
<main class="centered-page">
  {% call ui.card() %}
  {{ ui.brand() }}
  <h1>Sign in</h1>
  {{ ui.notice(error_message, "red", "circle-alert", role="alert") if error_message }}
  {% call(form) forms.form("/backoffice/sign-in?" ~ request.url.query) %}
  {{ forms.input(form, "email", "Email", email, type="email", autocomplete="username", maxlength=254, autofocus="") }}
  {{ forms.input(form, "password", "Password", type="password", autocomplete="current-password", maxlength=200) }}
  {{ forms.submit("Sign in") }}
  {% endcall %}
  <small>Forgot your password? Your administrator can reset it.</small>
  {% endcall %}
</main>
{% endblock %}
