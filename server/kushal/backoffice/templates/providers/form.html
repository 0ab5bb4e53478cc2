{% extends "layout.html" %}

{% block title %}{{ provider.name or "Add provider" }}{% endblock %}
{% block back_link %}{{ ui.back_link("/backoffice/providers", "Providers") }}{% endblock %}

{% block content %}
{% call(form) forms.form(request.url.path, class="card stack") %}
<div class="grid">
  {{ forms.input(form, "name", "Name", provider.name) }}
  {{ forms.select(form, "type", "Type", types|options, provider.type) }}
  {{ forms.input(form, "specialty", "Specialty", provider.specialty, hint="Optional", required=false) }}
  {{ forms.input(form, "registration_number", "Registration number", provider.registration_number, readonly="" if provider.id else none) }}
</div>
<h2>Where</h2>
{{ forms.input(form, "address", "Address", provider.address) }}
<div class="grid">
  {{ forms.input(form, "phone", "Phone", provider.phone and provider.phone|phone, type="tel") }}
  {{ forms.input(form, "lat", "Latitude", provider.lat, inputmode="decimal") }}
  {{ forms.input(form, "lng", "Longitude", provider.lng, inputmode="decimal") }}
</div>
<h2>When</h2>
<div class="grid">
  {{ forms.input(form, "opens_at", "Opens", provider.opens_at, type="time") }}
  {{ forms.input(form, "closes_at", "Closes", provider.closes_at, type="time") }}
  {{ forms.input(form, "open_weekdays", "Days", weekdays, hint="Such as Mon-Sat, or Mon, Wed, Fri") }}
</div>
<h2>Fee and rating</h2>
<div class="grid">
  {{ forms.input(form, "fee_paise", "Fee", provider.fee_paise and provider.fee_paise|rupees, hint="Optional", required=false) }}
  {{ forms.input(form, "rating", "Rating", provider.rating, hint="Optional, from 1 to 5", required=false) }}
  {{ forms.input(form, "rating_count", "Number of ratings", provider.rating_count, hint="Optional", required=false) }}
</div>
<div class="row">{{ forms.submit("Save provider") }}</div>
{% endcall %}
{% endblock %}
