{% extends "layout.html" %}

{% set upload_path = "/backoffice/imports?kind=" ~ plan.importer.name %}

{% block title %}Import {{ plan.importer.title|lower }}{% endblock %}
{% block subtitle %}Nothing has been saved yet.{% endblock %}
{% block back_link %}{{ ui.back_link(upload_path, "Import") }}{% endblock %}
{% block actions %}
{{ ui.link_button(upload_path, "Choose another file", variant="outline") }}
{{ forms.action_button(request.url.path, "Import these changes", variant="primary") if changes and not errors }}
{% endblock %}

{% block content %}
{% if errors %}
{{ ui.notice("A file is imported whole or not at all. Correct these rows and upload it again.", "red", "circle-alert") }}
{% call(error) ui.table(errors, ["Row", "Column", "Value", "What to correct"]) %}
<td>{{ error.row_number }}</td>
<td><strong>{{ error.column or "Whole row" }}</strong></td>
<td>{{ error.value }}</td>
<td>{{ error.message }}</td>
{% endcall %}
{% else %}
<div class="grid">
  {% for count, label, tone, icon_name in [
    (plan.added_count, "To add", "green", "plus"),
    (plan.updated_count, "To update", "blue", "pencil"),
    (plan.unchanged_count, "Unchanged", "teal", "check"),
  ] %}
  <div class="card stat">
    <span class="icon-tile {{ tone }}">{{ ui.icon(icon_name) }}</span>
    <strong>{{ count|number }}</strong>
    <span>{{ label }}</span>
  </div>
  {% endfor %}
</div>
{{ ui.notice("Not read: " ~ plan.ignored_parts|join(", "), "amber", "info") if plan.ignored_parts }}
{% if changes %}
{% call(change) ui.table(changes, ["Row", "Change", "Record"]) %}
<td>{{ change.row_number }}</td>
<td>{{ ui.badge("Add", "green", "plus") if change.is_new else ui.badge("Update", "blue", "pencil") }}</td>
<td><strong>{{ change.label }}</strong> <small>{{ change.details|join(" · ") }}</small></td>
{% endcall %}
{% else %}
{{ ui.empty_state("circle-check", "Everything in this file is already saved.") }}
{% endif %}
{% endif %}
{% set listed_count, total_count = (errors or changes)|length, (plan.errors or plan.changes)|length %}
{% if listed_count < total_count %}
<p class="secondary">Showing the first {{ listed_count }} of {{ total_count|number }}.</p>
{% endif %}
{% endblock %}
