{% extends "layout.html" %}

{% block title %}Audit log{% endblock %}
{% block subtitle %}Who changed what, latest first. Times are IST.{% endblock %}
{% block actions %}{{ ui.search("Search by record") }}{% endblock %}

{% block content %}
{% call(entry) ui.paged_table(page, ["Record", "Change", "By", "When"], "Changes made by staff will appear here.", "scroll-text") %}
<td><strong>{{ entry.subject }}</strong></td>
<td>{{ entry.action }}</td>
<td>{% if entry.staff %}{{ entry.staff.name }}<small>{{ entry.staff.email }}</small>{% else %}Command line{% endif %}</td>
<td class="nowrap">{{ entry.created_at|date_time }}</td>
{% endcall %}
{% endblock %}
