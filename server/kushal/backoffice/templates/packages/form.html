{% extends "layout.html" %}

{% block title %}{{ package.name or "Add package" }}{% endblock %}
{% block subtitle %}Existing bookings keep the price at which they were made.{% endblock %}
{% block back_link %}{{ ui.back_link("/backoffice/packages", "Packages") }}{% endblock %}

{% block content %}
{% call(form) forms.form(request.url.path, class="card stack narrow") %}
{{ forms.input(form, "name", "Name", package.name) }}
<div class="grid">
  {{ forms.select(form, "lab_id", "Lab", lab_options, package.lab_id) }}
  {{ forms.input(form, "code", "Code", package.code, readonly="" if package.code else none) }}
  {{ forms.select(form, "category", "Category", categories|options, package.category) }}
</div>
<div class="grid">
  {{ forms.input(form, "list_price_paise", "List price", package.list_price_paise and package.list_price_paise|rupees, inputmode="decimal") }}
  {{ forms.input(form, "offer_price_paise", "Offer price", package.offer_price_paise and package.offer_price_paise|rupees, inputmode="decimal") }}
  {{ forms.input(form, "fasting_hours", "Fasting hours", package.fasting_hours, type="number") }}
  {{ forms.select(form, "turnaround_hours", "Report in", [(24, "24 hours"), (48, "48 hours")], package.turnaround_hours) }}
</div>
{{ forms.textarea(form, "tests", "Tests included", package.tests|join("\n"), hint="One on each line", rows=7) }}
{{ forms.textarea(form, "aliases", "Other names that people search for", package.aliases|join("\n"), hint="One on each line", required=false, rows=2) }}
{{ forms.input(form, "sort_order", "Sort order", package.sort_order, hint="Lower numbers are listed first", type="number") }}
{{ forms.checkbox(form, "is_active", "Customers can book it", package.is_active) }}
{{ forms.submit("Save package") }}
{% endcall %}
{% endblock %}
