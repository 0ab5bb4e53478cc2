{% extends "layout.html" %}

{% block title %}{{ "Service area " ~ area.pincode if area.pincode else "Add service area" }}{% endblock %}
{% block back_link %}{{ ui.back_link("/backoffice/service-areas", "Service areas") }}{% endblock %}

{% block content %}
{% call(form) forms.form(request.url.path, class="card stack narrow") %}
<div class="grid">
  {{ forms.input(form, "pincode", "Pincode", area.pincode, inputmode="numeric", readonly="" if area.pincode else none) }}
  {{ forms.input(form, "city", "City", area.city) }}
</div>
{{ forms.input(form, "slot_capacity", "Bookings per slot", area.slot_capacity, hint="Lowering it cancels no booking", type="number") }}
<div class="grid">
  {{ forms.input(form, "lat", "Latitude (optional)", area.lat, required=false, inputmode="decimal") }}
  {{ forms.input(form, "lng", "Longitude (optional)", area.lng, required=false, inputmode="decimal") }}
</div>
{{ forms.submit("Save area") }}
{% endcall %}
{% endblock %}
