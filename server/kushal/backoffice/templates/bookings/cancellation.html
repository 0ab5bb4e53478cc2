{% set verb = "Decline" if booking.state == "awaiting_quote" else "Cancel" %}
{% call(form) forms.form(path ~ "/cancellation", class="card") %}
<details {{ "open" if form.submitted }}>
  <summary class="danger">{{ verb }} this booking</summary>
  <div class="stack">
    <p class="secondary">
      This can't be undone.
      {% if booking.confirmed_at %}{{ booking.amount_paise|rupees }} goes back to the customer's card.{% endif %}
    </p>
    {{ forms.hidden("revision", revision) }}
    {{ forms.textarea(form, "note", "Reason", hint="The customer reads this in the app", rows=2) }}
    {{ forms.submit(verb ~ " booking", variant="danger") }}
  </div>
</details>
{% endcall %}
