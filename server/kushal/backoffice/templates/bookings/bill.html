{% call ui.card("Tests") %}
<ul class="list">
  {% for item in booking.items %}
  <li>
    {% if item.package_id %}<a href="/backoffice/packages/{{ item.package_id }}">{{ item.name }}</a>
    {% else %}<span>{{ item.name }}</span>{% endif %}
    <span>{{ item.offer_price_paise|rupees }}</span>
  </li>
  {% else %}
  <li>{{ booking.custom_tests|join(", ") }}</li>
  {% endfor %}
  {% if booking.amount_paise %}
  <li><strong>Total</strong> <strong>{{ booking.amount_paise|rupees }}</strong></li>
  {% endif %}
  {% for payment in booking.payments if payment.state == "captured" %}
  <li>
    <small>Processor reference {{ payment.order_id }}</small>
    {% if not payment.refund %}{{ ui.badge("Paid", "green", "check") }}
    {% elif payment.refund.completed_at %}{{ ui.badge("Refunded " ~ payment.refund.completed_at|date, "green", "undo-2") }}
    {% else %}{{ ui.badge("Refund pending", "rose", "undo-2") }}{% endif %}
  </li>
  {% endfor %}
</ul>
{% endcall %}
