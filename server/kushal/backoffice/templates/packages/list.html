{% extends "layout.html" %}

{% block title %}Packages{% endblock %}
{% block subtitle %}In the order that customers see them. A single test is a package of one.{% endblock %}
{% block actions %}
{{ ui.search("Search by name, code or lab") }}
{{ ui.link_button("/backoffice/imports?kind=packages", "Import", "upload", "tinted") }}
{{ ui.link_button("/backoffice/packages/new", "Add", "plus") }}
{% endblock %}

{% block content %}
{% call(row) ui.paged_table(page, ["Package", "Lab", "Price", "Report in", "Status"], "Add a package, or import a lab's price list.", "flask-conical") %}
{% set package, lab = row %}
<td>
  <a href="/backoffice/packages/{{ package.id }}">{{ package.name }}</a>
  <small>{{ package.code }} · {{ package.category|label }}</small>
</td>
<td>{{ lab.name }}</td>
<td>
  <strong>{{ package.offer_price_paise|rupees }}</strong>
  {% if package.list_price_paise > package.offer_price_paise %}<small><s>{{ package.list_price_paise|rupees }}</s></small>{% endif %}
</td>
<td>{{ package.turnaround_hours }} h</td>
<td>
  {% if not package.is_active %}{{ ui.badge("Inactive", "red", "x") }}
  {% elif not lab.is_certified %}{{ ui.badge("Lab not certified", "amber", "clock") }}
  {% else %}{{ ui.badge("Listed", "green", "check") }}{% endif %}
</td>
{% endcall %}
{% endblock %}
