<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Kushal back office</title>
    <link rel="icon" href="/backoffice/static/logo.svg">
    {% for name in ["theme", "layout", "components", "forms"] %}
    <link rel="stylesheet" href="/backoffice/static/{{ name }}.css">
    {% endfor %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
