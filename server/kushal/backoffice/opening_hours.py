"""Reads opening hours as staff type them."""

import re
from datetime import time

WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]
EVERY_DAY_WORDS = {"daily", "all days", "every day", "everyday"}
WEEKDAYS_MESSAGE = "Enter days such as Mon-Sat or Mon, Wed, Fri"

CLOCK_TIME_PATTERN = re.compile(
    r"(?P<hour>[01]?\d|2[0-3])(?:[:.](?P<minute>[0-5]\d)(?::00)?)?(?:(?P<meridiem>[ap])\.?m\.?)?"
)


def parse_clock_time(text: str) -> time:
    """Return the time in `text`, such as "9 am", "6.30 pm" or "18:30". The ambiguous "6" raises ValueError."""
    match = CLOCK_TIME_PATTERN.fullmatch("".join(text.casefold().split()))
    if match is None or not (match["minute"] or match["meridiem"]):
        raise ValueError("Enter a time such as 9:30 am or 18:00")
    hour = int(match["hour"])
    if match["meridiem"]:
        hour = hour % 12 + (12 if match["meridiem"] == "p" else 0)
    return time(hour, int(match["minute"] or 0))


def _parse_weekday_index(name: str) -> int:
    abbreviation = name.strip()[:3].capitalize()
    if abbreviation not in WEEKDAY_NAMES:
        raise ValueError(WEEKDAYS_MESSAGE)
    return WEEKDAY_NAMES.index(abbreviation)


def parse_weekdays(text: str) -> list[int]:
    """Return the sorted ISO weekdays in `text`, such as "Mon-Sat", "Sunday to Thursday" or "Mon, Wed & Fri"."""
    lowercase_text = text.strip().casefold()
    if lowercase_text in EVERY_DAY_WORDS:
        return list(range(1, 8))
    weekdays: set[int] = set()
    for day_range in re.split(r"(?:[\s,;/&]|\band\b)+", re.sub(r"\s*(?:-|–|\bto\b)\s*", "-", lowercase_text)):
        indexes = [_parse_weekday_index(name) for name in day_range.split("-")]
        if len(indexes) == 2:
            first_index, last_index = indexes
            indexes = [(first_index + offset) % 7 for offset in range((last_index - first_index) % 7 + 1)]
        weekdays.update(index + 1 for index in indexes)
    return sorted(weekdays)


def format_weekdays(weekdays: list[int]) -> str:
    return ", ".join(WEEKDAY_NAMES[weekday - 1] for weekday in weekdays)
