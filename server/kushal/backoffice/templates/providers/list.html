{% extends "layout.html" %}

{% block title %}Providers{% endblock %}
{% block subtitle %}Customers see verified providers only.{% endblock %}
{% block actions %}
{{ ui.search("Name or registration number") }}
{{ ui.link_button("/backoffice/imports?kind=providers", "Import", "upload", "tinted") }}
{{ ui.link_button("/backoffice/providers/new", "Add provider", "plus") }}
{% endblock %}

{% block content %}
{% if not q %}
{{ ui.filter_chips("status", [("unverified", "To verify"), ("verified", "Verified")], status) }}
{% endif %}
{% call(provider) ui.paged_table(page, ["Provider", "Address", "Registration", "Status", "Actions"], "No provider is %s."|format(status), "stethoscope") %}
{% set action = "/backoffice/providers/%s/verification"|format(provider.id) %}
<td>
  <a href="/backoffice/providers/{{ provider.id }}">{{ provider.name }}</a>
  <small>{{ [provider.type|label, provider.specialty]|select|join(" · ") }}</small>
</td>
<td>{{ provider.address }}<small>{{ ui.phone_link(provider.phone) }}</small></td>
<td>{{ provider.registration_number }}</td>
{% if provider.is_verified %}
<td>{{ ui.badge("Verified", "green", "badge-check") }}</td>
<td class="actions">
  {{ forms.confirm_button(action, "Revoke", "Revoke the verification of %s?"|format(provider.name),
                          "It leaves the app, and its upcoming appointments are cancelled.", "is_verified", false) }}
</td>
{% else %}
<td>{{ ui.badge("Not verified", "amber", "clock") }}</td>
<td class="actions">{{ forms.action_button(action, "Verify", "is_verified", true) }}</td>
{% endif %}
{% endcall %}
{% endblock %}
