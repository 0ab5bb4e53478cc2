{% extends "layout.html" %}
{% from "bookings/macros.html" import status_badge %}

{% set path = request.url.path %}

{% block title %}Booking {{ booking.code }}{% endblock %}
{% block subtitle %}{{ booking.patient_name }} · {{ booking.slot_start|date_time }}{% endblock %}
{% block back_link %}{{ ui.back_link("/backoffice/bookings?" ~ request.url.query, "Bookings") }}{% endblock %}
{% block actions %}{{ status_badge(booking, now) }}{% endblock %}

{% block content %}
<div class="columns">
  <div class="stack">
    {% if booking.state == "awaiting_quote" %}{% include "bookings/quote.html" %}{% endif %}
    {% include "bookings/next_step.html" %}
    {% if booking.items or (booking.custom_tests and booking.state == "cancelled") %}{% include "bookings/bill.html" %}{% endif %}
    {% if booking.has_unpaid_quote %}{% include "bookings/quote.html" %}{% endif %}
    {% if booking.state not in ["report_ready", "cancelled"] %}{% include "bookings/cancellation.html" %}{% endif %}
  </div>

  <div class="stack">
    {% if prescription %}
    {% set url = "%s/files/%s"|format(path, prescription.id) %}
    {% call ui.card("Prescription") %}
    {% if booking.state == "awaiting_quote" and prescription.mime.startswith("image/") %}
    <img class="document-image" src="{{ url }}" alt="The uploaded prescription">
    {% endif %}
    {{ ui.link_button(url, "Open prescription", "file-text", "tinted", target="_blank") }}
    {% endcall %}
    {% endif %}

    {% call ui.card("Visit") %}
    <dl class="facts">
      <dt>Patient</dt>
      <dd><strong>{{ booking.patient_name }}</strong> <small>{{ booking.patient_sex|label }}, born {{ booking.patient_dob|date }}</small></dd>
      <dt>Slot</dt>
      <dd>{{ booking.slot_start|date_time }}</dd>
      <dt>Address</dt>
      <dd>{{ booking.address_line }}, {{ booking.pincode }}</dd>
      <dt>Phone</dt>
      <dd>{{ ui.phone_link(booking.contact_phone) }}</dd>
      {% if account_phone != booking.contact_phone %}
      <dt>Booked from</dt>
      <dd>{{ ui.phone_link(account_phone) }}</dd>
      {% endif %}
      {% if booking.fasting_hours %}
      <dt>Fasting</dt>
      <dd>{{ booking.fasting_hours }} hours</dd>
      {% endif %}
      {% if booking.collector_phone %}
      <dt>Collector</dt>
      <dd><div>{{ booking.collector_name }}</div> <div>{{ ui.phone_link(booking.collector_phone) }}</div></dd>
      {% endif %}
    </dl>
    {% endcall %}

    {% call ui.card("History") %}
    <ul class="list">
      {% for entry in audit_entries %}
      <li><div>{{ entry.action }} <small>{{ entry.staff.name }}</small></div> <small class="nowrap">{{ entry.created_at|date_time }}</small></li>
      {% endfor %}
      <li><div>Booked <small>In the app</small></div> <small class="nowrap">{{ booking.created_at|date_time }}</small></li>
    </ul>
    {% endcall %}
  </div>
</div>
{% endblock %}
