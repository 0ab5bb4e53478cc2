{% from "macros/ui.html" import badge %}

{% set STATUS_BADGES = {
  "awaiting_quote": ("Needs a quote", "blue", "indian-rupee"),
  "pending_payment": ("Payment pending", "amber", "clock"),
  "confirmed": ("Needs a collector", "violet", "user"),
  "collector_assigned": ("To collect", "teal", "truck"),
  "sample_collected": ("Report due", "amber", "test-tubes"),
  "report_ready": ("Report ready", "green", "circle-check"),
  "delayed": ("Delayed", "red", "triangle-alert"),
  "user_request": ("Cancelled by customer", "red", "x"),
  "member_deleted": ("Cancelled by customer", "red", "x"),
  "staff_request": ("Cancelled by staff", "red", "x"),
  "quote_declined": ("Declined", "red", "x"),
  "payment_expired": ("Not paid in time", "red", "x"),
  "quote_not_sent": ("Not priced in time", "red", "x"),
} %}

{% macro status_badge(booking, now) %}
{{ badge(*STATUS_BADGES["delayed" if booking.is_report_delayed(now) else booking.cancel_reason or booking.state]) }}
{% endmacro %}
