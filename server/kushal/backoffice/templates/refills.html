{% extends "layout.html" %}
{% import "macros/ui.html" as ui with context %}
{% import "macros/forms.html" as forms with context %}

{% macro status_badge(order) %}
{% if order.state == "cancelled" %}
{{ ui.badge("Declined" if order.is_declined else "Cancelled", "red", "x") }}
{% elif order.state == "ready" %}
{{ ui.badge("Collected" if order.closed_at else "Ready", "green", "circle-check") }}
{% elif order.state == "accepted" %}
{{ ui.badge("Accepted", "blue", "store") }}
{% else %}
{{ ui.badge("New", "amber", "clock") }}
{% endif %}
{% endmacro %}

{% block title %}Refills{% endblock %}
{% block subtitle %}Call the pharmacy with each new order, then record its answer.{% endblock %}
{% block actions %}{{ ui.search("Order code or phone") }}{% endblock %}

{% block content %}
{% if not request.query_params.get("q") %}
{{ ui.filter_chips("queue", [("sent", "New"), ("accepted", "Accepted"), ("ready", "Ready"), ("closed", "Closed")], queue) }}
{% endif %}
{% call(row) ui.paged_table(page, ["Order", "Medicine", "Patient", "Pharmacy", "Status", "Actions"], "No orders in this queue.", "pill") %}
{% set order, medicine, pharmacy, patient_name, phone = row %}
{% set path = "/backoffice/refills/%s"|format(order.id) %}
<td class="nowrap">{{ order.code }}<small>{{ order.created_at|date_time }}</small></td>
<td>{{ medicine.name }} {{ medicine.strength or "" }}<small>{{ order.qty }} × {{ order.unit }}</small></td>
<td>{{ patient_name }}<small>{{ ui.phone_link(phone) }}</small></td>
<td>{{ pharmacy.name }}<small>{{ ui.phone_link(pharmacy.phone) }}</small></td>
<td>{{ status_badge(order) }}</td>
<td class="actions">
  {{ forms.action_button(path ~ "/accept", "Accept") if order.state == "sent" }}
  {{ forms.action_button(path ~ "/ready", "Mark ready") if order.state == "accepted" }}
  {% if not order.closed_at %}
  {{ forms.confirm_button(path ~ "/decline", "Decline", "Decline order %s?"|format(order.code),
                          "The customer sees that the pharmacy couldn't fill it.") }}
  {% endif %}
</td>
{% endcall %}
{% endblock %}
