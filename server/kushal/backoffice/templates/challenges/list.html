{% extends "layout.html" %}

{% block title %}Challenges{% endblock %}
{% block subtitle %}A step challenge starts by itself every Monday. Add others here.{% endblock %}
{% block actions %}{{ ui.link_button("/backoffice/challenges/new", "Add challenge", "plus") }}{% endblock %}

{% block content %}
{% set headings = ["Challenge", "Dates", "Joined", "Completed", "Status", "Actions"] %}
{% call(row) ui.paged_table(page, headings, "Add a challenge for the community to join.", "trophy") %}
{% set challenge, joined_count, completed_count = row %}
{% set is_upcoming = challenge.start_date > today %}
<td>
  {{ challenge.title }}
  <small>
    {{ challenge.target|number }}
    {{ "steps" if challenge.metric == "steps" else "days with %s steps"|format(step_goal|number) }}
    {{ "· Weekly" if challenge.is_weekly }}
  </small>
</td>
<td class="nowrap">{{ challenge.start_date|date }} – {{ challenge.end_date|date }}</td>
<td>{{ joined_count }}</td>
<td>{{ completed_count }}</td>
<td>
  {% if is_upcoming %}
  {{ ui.badge("Upcoming", "blue", "calendar") }}
  {% elif challenge.end_date < today %}
  {{ ui.badge("Ended", "violet", "check") }}
  {% else %}
  {{ ui.badge("Running", "green", "clock") }}
  {% endif %}
</td>
<td class="actions">
  {% if not challenge.is_weekly and (is_upcoming or joined_count == 0) %}
  {{ forms.confirm_button("/backoffice/challenges/%s/delete"|format(challenge.id), "Delete",
                          "Delete %s?"|format(challenge.title), "It leaves the app for everyone.") }}
  {% endif %}
</td>
{% endcall %}
{% endblock %}
