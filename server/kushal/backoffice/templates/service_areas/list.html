{% extends "layout.html" %}

{% block title %}Service areas{% endblock %}
{% block subtitle %}The pincodes that collectors visit.{% endblock %}
{% block actions %}
{{ ui.search("Search by pincode or city") }}
{{ ui.link_button("/backoffice/imports?kind=service-areas", "Import", "upload", "tinted") }}
{{ ui.link_button("/backoffice/service-areas/new", "Add", "plus") }}
{% endblock %}

{% block content %}
{% call(area) ui.paged_table(page, ["Pincode", "City", "Bookings per slot", "Actions"], "Add a pincode to start taking bookings there.", "map-pin") %}
{% set path = "/backoffice/service-areas/" ~ area.pincode %}
<td><a href="{{ path }}">{{ area.pincode }}</a></td>
<td>{{ area.city }}</td>
<td>{{ area.slot_capacity }}</td>
<td class="actions">
  {{ forms.confirm_button(path ~ "/delete", "Remove", "Stop serving %s?"|format(area.pincode),
                          "Nobody can book or reschedule there. Existing bookings stay.") }}
</td>
{% endcall %}
{% endblock %}
