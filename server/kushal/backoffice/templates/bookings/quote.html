{% set quoted_items = booking.items|rejectattr("package_id")|list %}
{% set names = quoted_items|map(attribute="name")|list or booking.custom_tests %}
{% set prices = quoted_items|map(attribute="offer_price_paise")|map("rupees")|list %}
{% set visible_count = [names|length, 3]|max %}

{% macro quote_lines(form, line_numbers) %}
{% for number in line_numbers %}
<div class="quote-line">
  {{ forms.input(form, "name_%d"|format(number), "Test %d"|format(number), names[number - 1]|default(""), required=false, maxlength=80) }}
  {{ forms.input(form, "price_%d"|format(number), "Price %d"|format(number), prices[number - 1]|default(""), required=false, inputmode="decimal", placeholder="₹") }}
</div>
{% endfor %}
{% endmacro %}

{% macro quote_fields(form) %}
{{ forms.hidden("revision", revision) }}
{% if booking.items|length > quoted_items|length %}
<p class="secondary">These are added to the booking's packages, which are already priced.</p>
{% endif %}
{{ quote_lines(form, range(1, visible_count + 1)) }}
{% if visible_count < max_quote_lines %}
<details {{ "open" if form.submitted }}>
  <summary>More tests</summary>
  <div class="stack">{{ quote_lines(form, range(visible_count + 1, max_quote_lines + 1)) }}</div>
</details>
{% endif %}
{{ forms.input(form, "fasting_hours", "Fasting hours", booking.fasting_hours, hint="The longest that any of the tests needs", type="number", min=0, max=24) }}
{% endmacro %}

{% call(form) forms.form(path ~ "/quote", class="card stack") %}
{% if booking.has_unpaid_quote %}
<details {{ "open" if form.submitted }}>
  <summary>Correct this quote</summary>
  <div class="stack">
    <p class="secondary">
      {% if booking.custom_tests %}The customer asked for {{ booking.custom_tests|join(", ") }}.{% endif %}
      A correction sends an SMS and restarts the time to pay.
    </p>
    {{ quote_fields(form) }}
    {{ forms.submit("Send correction") }}
  </div>
</details>
{% else %}
<h2>Price the tests</h2>
{{ quote_fields(form) }}
{{ forms.submit("Send quote") }}
{% endif %}
{% endcall %}
