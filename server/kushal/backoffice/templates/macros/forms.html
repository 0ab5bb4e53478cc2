{# Extra keyword arguments of a form or a field become HTML attributes. #}
{% from "macros/ui.html" import icon %}

{# Passes the caller the state that the field macros need to restore a refused submission. #}
{% macro form(action, class="stack") %}
{% set is_refused = flash and flash.refused_form and flash.refused_form.action == action %}
<form method="post" action="{{ action }}" class="{{ class }}" {{ kwargs|xmlattr }}>
  {{ hidden("csrf_token", csrf_token) }}
  {{ caller(flash.refused_form if is_refused else {"action": action, "submitted": {}, "errors": {}}) }}
</form>
{% endmacro %}

{% macro hidden(name, value) %}
<input type="hidden" name="{{ name }}" value="{{ value }}">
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

{# Posts to `action` through the one form that layout.html holds for all such buttons. #}
{% macro action_button(action, label, name="", value="", variant="tinted") %}
<button class="button {{ variant }}" form="action-form" formaction="{{ action }}" {% if name %}name="{{ name }}" value="{{ value }}"{% endif %}>{{ label }}</button>
{% endmacro %}

{# An irreversible action_button, which first shows `question` and its `consequence`. #}
{% macro confirm_button(action, label, question, consequence, name="", value="", variant="danger") %}
<button type="button" class="button {{ variant }}" popovertarget="{{ action }}:dialog">{{ label }}</button>
<div id="{{ action }}:dialog" class="card dialog" role="dialog" aria-label="{{ question }}" popover>
  <div class="stack">
    <h2>{{ question }}</h2>
    <p class="secondary">{{ consequence }}</p>
    <div class="row">
      {{ action_button(action, label, name, value, variant) }}
      <button type="button" class="button text" popovertarget="{{ action }}:dialog">Go back</button>
    </div>
  </div>
</div>
{% endmacro %}
