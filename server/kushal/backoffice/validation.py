"""Rewords pydantic's errors for staff."""

from pydantic_core import ErrorDetails

REQUIRED_MESSAGE = "Fill this in"

MESSAGE_TEMPLATES = {
    "missing": REQUIRED_MESSAGE,
    "string_too_long": "Use at most {max_length} characters",
    "string_pattern_mismatch": "This isn't in the right format",
    "too_short": "Enter at least {min_length}",
    "too_long": "Enter at most {max_length}",
    "int_parsing": "Enter a whole number",
    "float_parsing": "Enter a number",
    "uuid_parsing": "Choose one from the list",
    "bool_parsing": "Enter yes or no",
    "greater_than": "Enter more than {gt}",
    "greater_than_equal": "Enter {ge} or more",
    "less_than_equal": "Enter {le} or less",
    "enum": "Enter one of {expected}",
    "literal_error": "Enter {expected}",
    "value_error": "{error}",
}


def describe_error(error: ErrorDetails) -> str:
    if isinstance(error["input"], str) and not error["input"].strip():
        return REQUIRED_MESSAGE
    template = MESSAGE_TEMPLATES.get(error["type"])
    return template.format(**error.get("ctx", {})) if template else error["msg"]
