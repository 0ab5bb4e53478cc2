"""Formats values for SMS and staff pages. Times are IST."""

from datetime import date, datetime

from kushal.core.clock import IST, get_ist_date


def format_date(value: date) -> str:
    day = get_ist_date(value) if isinstance(value, datetime) else value
    return f"{day.day} {day:%b %Y}"


def format_time(instant: datetime) -> str:
    return f"{instant.astimezone(IST):%I:%M %p}".lstrip("0").lower()


def format_date_time(instant: datetime) -> str:
    return f"{format_date(instant)}, {format_time(instant)}"


def format_phone(phone: str) -> str:
    """Format the E.164 `phone` as "+91 98765 43210"."""
    digits = phone.removeprefix("+91")
    return f"+91 {digits[:5]} {digits[5:]}"
