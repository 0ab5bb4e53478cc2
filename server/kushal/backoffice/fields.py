"""Field types that read values as staff type them, in forms and in imported files."""

import re
import unicodedata
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import BeforeValidator

from kushal.catalog.schemas import FastingHours
from kushal.core.money import format_rupees
from kushal.core.schemas import MAX_PRICE_PAISE, Pincode

RUPEES_PATTERN = re.compile(
    r"""(?:₹|rs\.?|inr)?
        (?P<rupees>\d{1,12} | \d{1,3}(?:,\d{2,3}){0,3},\d{3})
        (?:[.,](?P<paise>\d{1,2}))?
        (?:/-|₹|rs\.?|inr)?""",
    re.IGNORECASE | re.VERBOSE,
)
DURATION_PATTERN = re.compile(r"(?:\d+(?:-|–|to))?(?P<count>\d{1,3})(?:[.,]0+)?(?:h|hrs?\.?|hours?|(?P<days>days?))?")
ZERO_DURATION_WORDS = {"no", "none", "nil", "notrequired"}


def parse_rupees(text: str) -> int:
    """Return the paise in `text`, such as "₹1,299" or "Rs. 1299/-". The ambiguous "1.299" raises ValueError."""
    match = RUPEES_PATTERN.fullmatch("".join(unicodedata.normalize("NFKC", text).split()))
    if match is None:
        raise ValueError("Enter a price in rupees, such as 1299 or 1299.50")
    amount_paise = int(Decimal(f"{match['rupees'].replace(',', '')}.{match['paise'] or 0}") * 100)
    if not 0 < amount_paise <= MAX_PRICE_PAISE:
        raise ValueError(f"Enter a price above ₹0 and up to {format_rupees(MAX_PRICE_PAISE)}")
    return amount_paise


def _parse_hours(text: str) -> int:
    """Return the hours in `text`, such as "24 hrs" or "2 days". A range gives its upper bound."""
    compact_text = "".join(text.casefold().split())
    if compact_text in ZERO_DURATION_WORDS:
        return 0
    match = DURATION_PATTERN.fullmatch(compact_text)
    if match is None:
        raise ValueError("Enter a number of hours")
    return int(match["count"]) * (24 if match["days"] else 1)


def _split_list(text: str) -> list[str]:
    # A name can contain a comma ("Bilirubin, Total"), so commas separate only when nothing else does.
    separator_pattern = r"[\n;|]" if re.search(r"[\n;|]", text) else r",(?![^(]*\))"
    return [entry for entry in re.split(separator_pattern, text) if entry.strip()]


RupeeAmount = Annotated[int, BeforeValidator(parse_rupees)]
FastingDuration = Annotated[FastingHours, BeforeValidator(_parse_hours)]
TurnaroundDuration = Annotated[Literal[24, 48], BeforeValidator(_parse_hours)]
# A spreadsheet that treats a pincode as a number saves 411038 as "4,11,038" or "411038.0".
PincodeCell = Annotated[Pincode, BeforeValidator(lambda text: re.sub(r",|\.0{1,2}$", "", text))]

SeparatedList = BeforeValidator(_split_list)
# For numbers below 1,000, in which a comma cannot be a group separator.
DecimalComma = BeforeValidator(lambda text: text.replace(",", "."))
