{% extends "layout.html" %}
{% from "bookings/macros.html" import status_badge %}

{% block title %}Bookings{% endblock %}
{% block subtitle %}Each queue starts with its most urgent booking. Times are IST.{% endblock %}
{% block actions %}{{ ui.search("Search by phone or booking code") }}{% endblock %}

{% block content %}
{% set list_query = request.url.query %}
<nav class="grid" aria-label="Queues">
  {% for queue, label, tone, icon_name in [
    ("needs_quote", "Needs a quote", "blue", "indian-rupee"),
    ("needs_collector", "Needs a collector", "violet", "user"),
    ("to_collect", "To collect", "teal", "truck"),
    ("report_due", "Report due", "amber", "test-tubes"),
    ("refund_pending", "Refund pending", "rose", "undo-2"),
  ] %}
  <a class="card stat" href="?queue={{ queue }}" {% if queue == selected_queue %}aria-current="true"{% endif %}>
    <span class="icon-tile {{ tone }}">{{ ui.icon(icon_name) }}</span>
    <strong>{{ counts[queue]|number }}</strong>
    <span class="row">{{ label }} {{ ui.badge(counts.delayed ~ " delayed", "red") if queue == "report_due" and counts.delayed }}</span>
  </a>
  {% endfor %}
</nav>
{% if selected_queue == "refund_pending" %}
{{ ui.notice("Refunds are sent to the card processor and retried automatically. Those of deleted accounts are counted but not listed.", "blue", "info") }}
{% endif %}
{% call(booking) ui.paged_table(page, ["Booking", "Patient", "Slot", "Address", "Status"], "Nothing is waiting in this queue.", "circle-check") %}
<td class="nowrap">
  <a href="/backoffice/bookings/{{ booking.id }}?{{ list_query }}">{{ booking.code }}</a>
  <small>{{ booking.amount_paise|rupees if booking.amount_paise else "Not priced" }}</small>
</td>
<td><strong>{{ booking.patient_name }}</strong> <small>{{ booking.contact_phone|phone }}</small></td>
<td class="nowrap">
  {{ booking.slot_start|date }}
  {% if is_slot_missed(booking, now=now) %}
  <small class="overdue">{{ booking.slot_start|time }}, missed</small>
  {% else %}
  <small>{{ booking.slot_start|time }}</small>
  {% endif %}
</td>
<td>{{ booking.pincode }} <small>{{ booking.address_line|truncate(48) }}</small></td>
<td>
  {{ status_badge(booking, now) }}
  {% if booking.state == "collector_assigned" %}<small>{{ booking.collector_name }}</small>
  {% elif booking.state == "sample_collected" %}<small>Due {{ booking.report_due_at|date_time }}</small>{% endif %}
</td>
{% endcall %}
{% endblock %}
