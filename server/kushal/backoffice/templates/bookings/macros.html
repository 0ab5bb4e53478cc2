{% from "macros/ui.html" import badge %}

{% set STATUS_BADGES = {
  "awaiting_quote": badge("Needs a quote", "blue", "indian-rupee"),
  "pending_payment": badge("Payment pending", "amber", "clock"),
  "confirmed": badge("Needs a collector", "violet", "user"),
  "collector_assigned": badge("To collect", "teal", "truck"),
  "sample_collected": badge("Report due", "amber", "test-tubes"),
  "report_ready": badge("Report ready", "green", "circle-check"),
  "delayed": badge("Delayed", "red", "triangle-alert"),
  "user_request": badge("Cancelled by customer", "red", "x"),
  "member_deleted": badge("Cancelled by customer", "red", "x"),
  "staff_request": badge("Cancelled by staff", "red", "x"),
  "quote_declined": badge("Declined", "red", "x"),
  "payment_expired": badge("Not paid in time", "red", "x"),
  "quote_not_sent": badge("Not priced in time", "red", "x"),
} %}

{% macro status_badge(booking, now) %}
{{ STATUS_BADGES["delayed" if booking.is_report_delayed(now) else booking.cancel_reason or booking.state] }}
{% endmacro %}
