{% extends "layout.html" %}

{% block title %}Import{% endblock %}
{% block subtitle %}You see what will change before anything is saved.{% endblock %}

{% block content %}
<nav class="row" aria-label="What to import">
  {% for option in importers %}
  <a class="chip" href="?kind={{ option.name }}" {% if option is sameas importer %}aria-current="true"{% endif %}>{{ option.title }}</a>
  {% endfor %}
</nav>
<div class="columns">
  {% call(form) forms.form("/backoffice/imports/" ~ importer.name, class="card stack", enctype="multipart/form-data") %}
  <h2>Import {{ importer.title|lower }}</h2>
  <p class="secondary">{{ importer.description }} A blank cell keeps the saved value, and nothing is deleted.</p>
  {{ forms.input(form, "file", "CSV or Excel file", type="file", accept=".csv,.tsv,.txt,.xlsx",
                 hint="Up to %s MB and %s rows"|format(max_megabytes, max_rows|number)) }}
  {% for column in importer.columns if column.accepts_default %}
  {{ forms.input(form, column.field_name, "Default " ~ column.label|lower, hint="For rows that give none", required=false) }}
  {% endfor %}
  {{ forms.submit("Preview changes") }}
  {% endcall %}

  {% call ui.card("Columns") %}
  <ul class="list">
    {% for column in importer.columns %}
    <li>
      <div>
        <strong>{{ column.label }}</strong>
        {% if column.aliases %}<small>Or {{ column.aliases|join(", ") }}</small>{% endif %}
      </div>
      {% if column.required_as == column.label %}<div>{{ ui.badge("Needed", "blue") }}</div>
      {% elif column.required_as %}<small class="nowrap">Can replace {{ column.required_as }}</small>{% endif %}
    </li>
    {% endfor %}
  </ul>
  {% endcall %}
</div>
{% endblock %}
