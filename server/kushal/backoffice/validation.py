"""Rewords pydantic's errors for staff."""

from pydantic_core import ErrorDetails

REQUIRED_MESSAGE = "Fill this in"

MESSAGE_TEMPLATES = {
    "missing": REQUIRED_MESSAGE,
    "string_too_long": "Use at most {max_length} characters",
    "string_pattern_mismatch": "This isn't in the right format",
    "string_too_short": "Use at least {min_length} characters",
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
    if error["loc"][-1:] == ("pincode",) and error["type"] != "missing":
        return "Enter a 6-digit pincode"
    template = MESSAGE_TEMPLATES.get(error["type"])
    return template.format(**error.get("ctx", {})) if template else error["msg"]
