{% if booking.state == "pending_payment" %}
{{ ui.notice("The customer has until %s to pay."|format(booking.payment_due_at|date_time), "amber", "clock") }}
{% endif %}

{% if booking.state == "collector_assigned" %}
{% call ui.card("Collection") %}
<p class="secondary">{{ booking.collector_name }} visits on {{ booking.slot_start|date_time }}.</p>
{{ forms.confirm_button(path ~ "/collection", "Mark as collected", "Has the sample of %s been collected?"|format(booking.patient_name),
                        "The customer can no longer cancel, and the report is due in %d hours."|format(booking.turnaround_hours),
                        "revision", revision, variant="primary") }}
{% endcall %}
{% endif %}

{% if booking.state in ["confirmed", "collector_assigned"] %}
{% call(form) forms.form(path ~ "/collector", class="card stack") %}
<h2>{{ "Send someone else" if booking.collector_name else "Assign a collector" }}</h2>
{{ forms.hidden("revision", revision) }}
<div class="grid">
  {{ forms.input(form, "name", "Collector's name") }}
  {{ forms.input(form, "phone", "Collector's phone", type="tel", hint="The customer can call this number") }}
</div>
{{ forms.submit("Reassign", variant="tinted") if booking.collector_name else forms.submit("Assign collector") }}
{% endcall %}
{% endif %}

{% if booking.report_file_id %}
{% call ui.card("Report") %}
<p class="secondary">Delivered on {{ booking.report_ready_at|date_time }}.</p>
{{ ui.link_button("%s/files/%s"|format(path, booking.report_file_id), "Open report", "file-text", target="_blank") }}
{% endcall %}
{% endif %}

{% if booking.state in ["sample_collected", "report_ready"] %}
{% call(form) forms.form(path ~ "/report", class="card stack", enctype="multipart/form-data") %}
{% if booking.report_file_id %}
<h2>Replace a wrong report</h2>
<p class="secondary">The earlier file is deleted, and the customer is told by SMS.</p>
{% else %}
<h2>Upload the report</h2>
<p class="secondary">Due by {{ booking.report_due_at|date_time }}.</p>
{% endif %}
{{ ui.notice("Check that it is for %s, booking %s."|format(booking.patient_name, booking.code), "blue", "user") }}
{{ forms.hidden("revision", revision) }}
{{ forms.input(form, "file", "Report PDF", type="file", accept="application/pdf", hint="Up to 10 MB") }}
{{ forms.submit("Replace report", "upload", "tinted") if booking.report_file_id else forms.submit("Send report", "upload") }}
{% endcall %}
{% endif %}

{% if booking.state == "cancelled" %}
{{ ui.notice("Cancelled on %s. %s"|format(booking.cancelled_at|date_time, booking.cancel_note or ""), "red", "x") }}
{% endif %}
