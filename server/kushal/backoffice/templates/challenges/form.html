{% extends "layout.html" %}

{% block title %}Add challenge{% endblock %}
{% block back_link %}{{ ui.back_link("/backoffice/challenges", "Challenges") }}{% endblock %}

{% block content %}
{% call(form) forms.form(request.url.path, class="card stack narrow") %}
{{ forms.input(form, "title", "Title", hint="Shown in the app as typed, in every language", maxlength=80) }}
{{ forms.select(form, "metric", "What counts",
                [("steps", "Total steps"), ("step_goal_days", "Days with %s steps"|format(step_goal|number))]) }}
{{ forms.input(form, "target", "Target", hint="The number of steps or days", type="number", min=1) }}
{{ forms.input(form, "start_date", "First day", today, type="date") }}
{{ forms.input(form, "end_date", "Last day", type="date", min=today) }}
{{ forms.submit("Save challenge") }}
{% endcall %}
{% endblock %}
