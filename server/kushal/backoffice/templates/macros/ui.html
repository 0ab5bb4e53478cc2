{# A tone is green, amber, red, blue, violet, rose or teal. An icon name is a symbol id in static/icons.svg. #}

{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/backoffice/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro brand() %}
<div class="brand">
  <img src="/backoffice/static/logo.svg" alt="" width="40" height="40">
  <div><strong>Kushal</strong><small>Back office</small></div>
</div>
{% endmacro %}

{% macro badge(text, tone, icon_name=none) -%}
<span class="badge {{ tone }}">{{ icon(icon_name) if icon_name }}{{ text }}</span>
{%- endmacro %}

{% macro notice(text, tone, icon_name, role=none) %}
<p class="notice {{ tone }}" {{ {"role": role}|xmlattr }}>{{ icon(icon_name) }}{{ text }}</p>
{% endmacro %}

{# variant: primary, tinted, outline, danger or text. #}
{% macro link_button(href, label, icon_name=none, variant="primary") %}
<a class="button {{ variant }}" href="{{ href }}" {{ kwargs|xmlattr }}>{{ icon(icon_name) if icon_name }}{{ label }}</a>
{% endmacro %}

{% macro back_link(href, label) %}
<a class="back-link" href="{{ href }}">{{ icon("arrow-left") }}{{ label }}</a>
{% endmacro %}

{% macro phone_link(number) -%}
<a class="nowrap" href="tel:{{ number }}">{{ number|phone }}</a>
{%- endmacro %}

{% macro card(title=none) %}
<section class="card stack">
  {% if title %}<h2>{{ title }}</h2>{% endif %}
  {{ caller() }}
</section>
{% endmacro %}

{% macro empty_state(icon_name, text) %}
<div class="card empty-state">
  <span class="icon-tile green">{{ icon(icon_name) }}</span>
  <p>{{ text }}</p>
</div>
{% endmacro %}

{# Submits the query parameter q. #}
{% macro search(label) %}
<form class="search" role="search">
  {{ icon("search") }}
  <input type="search" name="q" value="{{ request.query_params.get('q', '') }}" maxlength="100"
         placeholder="{{ label }}" aria-label="{{ label }}">
</form>
{% endmacro %}

{# Links that set the query parameter `name`. `options` holds (value, label) pairs. #}
{% macro filter_chips(name, options, selected) %}
<nav class="row" aria-label="Filter">
  {% for value, label in options %}
  <a class="chip" href="?{{ name }}={{ value }}" {% if value == selected %}aria-current="true"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
{% endmacro %}

{# The caller renders the cells of one row. The heading "Actions" is shown to screen readers only. #}
{% macro table(rows, headings) %}
<div class="card table-card" tabindex="0">
  <table>
    <thead>
      <tr>
        {% for heading in headings %}
        <th scope="col"><span {% if heading == "Actions" %}class="visually-hidden"{% endif %}>{{ heading }}</span></th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for row in rows %}
      <tr>{{ caller(row) }}</tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endmacro %}

{% macro page_link(page_number, label) %}
{{ link_button("?" ~ request.url.include_query_params(page=page_number).query, label, variant="outline") }}
{% endmacro %}

{# A table of a NumberedPage, with its paging links and empty states. #}
{% macro paged_table(page, headings, empty_text, empty_icon="inbox") %}
{% if page.rows %}
{{ table(page.rows, headings, caller=caller) }}
{% elif request.query_params.get("q") %}
{{ empty_state("search", "Nothing matches “" ~ request.query_params["q"] ~ "”. Check it and search again.") }}
{% else %}
{{ empty_state(empty_icon, empty_text) }}
{% endif %}
{% if page.number > 1 or page.has_next %}
<nav class="row pager" aria-label="Pages">
  {{ page_link(page.number - 1, "Previous") if page.number > 1 }}
  <span class="secondary">Page {{ page.number }}</span>
  {{ page_link(page.number + 1, "Next") if page.has_next }}
</nav>
{% endif %}
{% endmacro %}
