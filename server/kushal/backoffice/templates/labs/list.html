{% extends "layout.html" %}

{% block title %}Labs{% endblock %}
{% block subtitle %}Customers see packages from certified labs only.{% endblock %}
{% block actions %}
{{ ui.search("Search labs") }}
{{ ui.link_button("/backoffice/labs/new", "Add lab", "plus") }}
{% endblock %}

{% block content %}
{% call(row) ui.paged_table(page, ["Lab", "Active packages", "Status", "Actions"], "Add a partner lab to start the catalogue.", "building") %}
{% set lab, package_count = row %}
{% set action = "/backoffice/labs/%s/certification"|format(lab.id) %}
<td><a href="/backoffice/labs/{{ lab.id }}">{{ lab.name }}</a><small>{{ lab.city }}</small></td>
<td>{{ package_count }}</td>
{% if lab.is_certified %}
<td>{{ ui.badge("Certified", "green", "badge-check") }}</td>
<td class="actions">
  {{ forms.confirm_button(action, "Withdraw", "Withdraw the certification of %s?"|format(lab.name),
                          "Its packages leave the catalogue. Existing bookings stay.", "is_certified", false) }}
</td>
{% else %}
<td>{{ ui.badge("Not certified", "amber", "clock") }}</td>
<td class="actions">{{ forms.action_button(action, "Certify", "is_certified", true) }}</td>
{% endif %}
{% endcall %}
{% endblock %}
