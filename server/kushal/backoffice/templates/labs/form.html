{% extends "layout.html" %}

{% block title %}{{ lab.name if lab else "Add lab" }}{% endblock %}
{% block back_link %}{{ ui.back_link("/backoffice/labs", "Labs") }}{% endblock %}

{% block content %}
{% call(form) forms.form(request.url.path, class="card stack narrow") %}
{{ forms.input(form, "name", "Name", lab and lab.name) }}
{{ forms.input(form, "city", "City", lab and lab.city, hint="Where the lab processes samples") }}
{{ forms.submit("Save lab") }}
{% endcall %}
{% endblock %}
