from datetime import UTC, datetime

from kushal.core.clock import IST


def parse_ist(text):
    """Return the UTC instant of an IST date and time such as "2027-01-11 09:00"."""
    return datetime.fromisoformat(text).replace(tzinfo=IST).astimezone(UTC)


# A Monday.
DEFAULT_NOW = parse_ist("2027-01-11 09:00")
