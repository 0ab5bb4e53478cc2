{# Extra keyword arguments of a form or a field become HTML attributes. #}
{% from "macros/ui.html" import icon %}

{# Passes the caller the state that the field macros need to restore a refused submission. #}
{% macro form(action, class="stack") %}
{% set is_refused = flash and flash.refused_form and flash.refused_form.action == action %}
<form method="post" action="{{ action }}" class="{{ class }}" {{ kwargs|xmlattr }}>
  {{ hidden_fields({"csrf_token": csrf_token}) }}
  {{ caller(flash.refused_form if is_refused else {"action": action, "submitted": {}, "errors": {}}) }}
</form>
{% endmacro %}

{% macro hidden_fields(values) %}
{% for name, value in values.items() %}
<input type="hidden" name="{{ name }}" value="{{ value }}">
{% endfor %}
{% endmacro %}

{# Passes the caller the control's attributes and the value to show. #}
{% macro field_frame(form, name, label, value, hint, required) %}
{% set id = form.action ~ ":" ~ name %}
{% set error = form.errors.get(name) %}
{% set attributes = {
  "id": id,
  "name": name,
  "required": "" if required else none,
  "aria-invalid": "true" if error else none,
  "aria-describedby": id ~ ":note" if error or hint else none,
} %}
<div class="field">
  <label for="{{ id }}">{{ label }}</label>
  {{ caller(attributes|xmlattr, (form.submitted.get(name) or ["" if value is none else value])[0]) }}
  {% if error or hint %}
  <small id="{{ id }}:note" {% if error %}class="field-error"{% endif %}>{{ error or hint }}</small>
  {% endif %}
</div>
{% endmacro %}

{% macro input(form, name, label, value=none, hint=none, required=true) %}
{% set extra_attributes = kwargs|xmlattr %}
{% call(attributes, shown_value) field_frame(form, name, label, value, hint, required) %}
<input {{ attributes }} value="{{ shown_value }}" {{ extra_attributes }}>
{% endcall %}
{% endmacro %}

{% macro textarea(form, name, label, value=none, hint=none, required=true, rows=4) %}
{% call(attributes, shown_value) field_frame(form, name, label, value, hint, required) %}
<textarea {{ attributes }} rows="{{ rows }}">{{ shown_value }}</textarea>
{% endcall %}
{% endmacro %}

{# `options` holds (value, label) pairs. #}
{% macro select(form, name, label, options, value=none, hint=none, required=true) %}
{% call(attributes, shown_value) field_frame(form, name, label, value, hint, required) %}
<select {{ attributes }}>
  {% for option_value, option_label in options %}
  <option value="{{ option_value }}" {{ "selected" if option_value|string == shown_value|string }}>{{ option_label }}</option>
  {% endfor %}
</select>
{% endcall %}
{% endmacro %}

{# An unchecked box is not submitted, so its model field must default to False. #}
{% macro checkbox(form, name, label, is_checked=false) %}
<label class="checkbox">
  <input type="checkbox" name="{{ name }}" value="true" {{ "checked" if (name in form.submitted if form.submitted else is_checked) }}>
  {{ label }}
</label>
{% endmacro %}

{% macro submit(label, icon_name=none, variant="primary") %}
<button class="button {{ variant }}">{{ icon(icon_name) if icon_name }}{{ label }}</button>
{% endmacro %}

{# A form of one button, which posts `values`. #}
{% macro action_button(action, label, values={}, icon_name=none, variant="tinted") %}
{% call(_) form(action, class="inline") %}{{ hidden_fields(values) }}{{ submit(label, icon_name, variant) }}{% endcall %}
{% endmacro %}

{# An irreversible action_button, which first shows `question` and its `consequence`. #}
{% macro confirm_button(action, label, question, consequence, values={}, variant="danger") %}
<button type="button" class="button {{ variant }}" popovertarget="{{ action }}:dialog">{{ label }}</button>
<div id="{{ action }}:dialog" class="card dialog" role="dialog" aria-label="{{ question }}" popover>
  {% call(_) form(action) %}
  {{ hidden_fields(values) }}
  <h2>{{ question }}</h2>
  <p class="secondary">{{ consequence }}</p>
  <div class="row">
    {{ submit(label, variant=variant) }}
    <button type="button" class="button text" popovertarget="{{ action }}:dialog">Go back</button>
  </div>
  {% endcall %}
</div>
{% endmacro %}
