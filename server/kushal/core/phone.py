from typing import Annotated

import phonenumbers
from phonenumbers import PhoneNumberFormat, PhoneNumberType
from pydantic import AfterValidator, StringConstraints

from kushal.core.schemas import NormalizedText

REGION = "IN"
INVALID_PHONE_MESSAGE = "Enter a 10-digit Indian number"


def normalize_phone(text: str) -> str:
    """Return `text` in E.164 format, or raise ValueError if it is not an Indian phone number."""
    try:
        number = phonenumbers.parse(text, REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError(INVALID_PHONE_MESSAGE) from error
    if not phonenumbers.is_valid_number_for_region(number, REGION):
        raise ValueError(INVALID_PHONE_MESSAGE)
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def _require_mobile(phone: str) -> str:
    number_type = phonenumbers.number_type(phonenumbers.parse(phone))
    if number_type not in {PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE}:
        raise ValueError("Enter a mobile number that can receive SMS")
    return phone


Phone = Annotated[str, StringConstraints(max_length=30), NormalizedText, AfterValidator(normalize_phone)]
MobilePhone = Annotated[Phone, AfterValidator(_require_mobile)]
