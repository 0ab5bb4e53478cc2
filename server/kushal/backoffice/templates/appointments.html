{% extends "layout.html" %}

{% block title %}Appointments{% endblock %}
{% block subtitle %}Call the provider, then confirm. The customer gets an SMS.{% endblock %}

{% block content %}
{{ ui.filter_chips("state", states|options, state) }}
{% call(row) ui.paged_table(page, ["Time", "Provider", "Patient", "Actions"], "No appointment is %s."|format(state), "calendar-check") %}
{% set appointment, provider_name, provider_phone, phone = row %}
{% set action = "/backoffice/appointments/%s/state"|format(appointment.id) %}
{% set is_missed = state == "requested" and appointment.slot_start < now %}
<td>
  {{ appointment.slot_start|date }}
  {% if is_missed %}
  <small class="overdue">{{ appointment.slot_start|time }}, missed</small>
  {% else %}
  <small>{{ appointment.slot_start|time }}</small>
  {% endif %}
</td>
<td>
  <a href="/backoffice/providers/{{ appointment.provider_id }}">{{ provider_name }}</a>
  <small>{{ ui.phone_link(provider_phone) }}</small>
</td>
<td>{{ appointment.patient_name }}<small>{{ ui.phone_link(phone) }}</small></td>
<td class="actions">
  {% if state == "requested" and not is_missed %}
  {{ forms.action_button(action, "Confirm", "state", "confirmed") }}
  {% elif state == "confirmed" %}
  {{ forms.action_button(action, "Mark done", "state", "done") }}
  {% endif %}
  {% if state in ["requested", "confirmed"] %}
  {{ forms.confirm_button(action, "Cancel", "Cancel the appointment of %s?"|format(appointment.patient_name),
                          "The slot is offered to others.", "state", "cancelled") }}
  {% endif %}
</td>
{% endcall %}
{% endblock %}
