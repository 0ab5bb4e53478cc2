{% macro quote_lines(form, line_numbers) %}
{% for number in line_numbers %}
<div class="quote-line">
  {{ forms.input(form, "name_%d"|format(number), "Test %d"|format(number), booking.custom_tests[number - 1]|default(""), required=false, maxlength=80) }}
  {{ forms.input(form, "price_%d"|format(number), "Price %d"|format(number), required=false, inputmode="decimal", placeholder="₹") }}
</div>
{% endfor %}
{% endmacro %}

{% call(form) forms.form(path ~ "/quote", class="card stack") %}
{% set visible_count = [booking.custom_tests|length, 3]|max %}
<h2>Price the tests</h2>
{{ forms.hidden_fields({"revision": revision}) }}
{% if booking.items %}<p class="secondary">These are added to the packages below, which are already priced.</p>{% endif %}
{{ quote_lines(form, range(1, visible_count + 1)) }}
{% if visible_count < max_quote_lines %}
<details {{ "open" if form.submitted }}>
  <summary>More tests</summary>
  <div class="stack">{{ quote_lines(form, range(visible_count + 1, max_quote_lines + 1)) }}</div>
</details>
{% endif %}
{{ forms.input(form, "fasting_hours", "Fasting hours", booking.fasting_hours, hint="The longest that any of the tests needs", type="number", min=booking.fasting_hours, max=24) }}
{{ forms.submit("Send quote") }}
{% endcall %}
