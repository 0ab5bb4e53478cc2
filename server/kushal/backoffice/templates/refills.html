{% extends "layout.html" %}

{% block title %}Refills{% endblock %}
{% block subtitle %}Call the pharmacy with each new order, then record its answer.{% endblock %}
{% block actions %}{{ ui.search("Order code or phone") }}{% endblock %}

{% block content %}
{% set status_badges = {
  "sent": ui.badge("New", "amber", "clock"),
  "accepted": ui.badge("Accepted", "blue", "store"),
  "ready": ui.badge("Ready", "green", "circle-check"),
  "collected": ui.badge("Collected", "green", "circle-check"),
  "cancelled": ui.badge("Cancelled", "red", "x"),
  "declined": ui.badge("Declined", "red", "x"),
} %}
{% if not request.query_params.get("q") %}
{{ ui.filter_chips("queue", [("sent", "New"), ("accepted", "Accepted"), ("ready", "Ready"), ("closed", "Closed")], queue) }}
{% endif %}
{% call(row) ui.paged_table(page, ["Order", "Medicine", "Patient", "Pharmacy", "Status", "Actions"], "No orders in this queue.", "pill") %}
{% set order, medicine, pharmacy, patient_name, phone = row %}
{% set path = "/backoffice/refills/" ~ order.id %}
<td class="nowrap">{{ order.code }}<small>{{ order.created_at|date_time }}</small></td>
<td>{{ medicine.name }} {{ medicine.strength or "" }}<small>{{ order.qty }} × {{ order.unit }}</small></td>
<td>{{ patient_name }}<small>{{ ui.phone_link(phone) }}</small></td>
<td>{{ pharmacy.name }}<small>{{ ui.phone_link(pharmacy.phone) }}</small></td>
<td>
  {% if order.is_declined %}{{ status_badges["declined"] }}
  {% elif order.state == "ready" and order.closed_at %}{{ status_badges["collected"] }}
  {% else %}{{ status_badges[order.state] }}{% endif %}
</td>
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
