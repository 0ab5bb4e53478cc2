from datetime import time

import pytest

from kushal.backoffice.opening_hours import parse_clock_time, parse_weekdays


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("9 am", time(9)),
        ("6.30 P.M.", time(18, 30)),
        ("18:30:00", time(18, 30)),
        ("12pm", time(12)),
        ("12 am", time(0)),
    ],
)
def test_clock_time_is_read_as_typed(text, expected_time):
    assert parse_clock_time(text) == expected_time


@pytest.mark.parametrize("text", ["6", "25:00", "evening"])
def test_ambiguous_or_impossible_clock_time_is_refused(text):
    with pytest.raises(ValueError, match="Enter a time"):
        parse_clock_time(text)


@pytest.mark.parametrize(
    ("text", "expected_weekdays"),
    [
        ("Mon – Sat", [1, 2, 3, 4, 5, 6]),
        ("Sunday to Tuesday", [1, 2, 7]),
        ("mon, WED & Fri", [1, 3, 5]),
        ("Mon-Wed-Fri", [1, 3, 5]),
        ("Tue Thu and Sat", [2, 4, 6]),
        ("Daily", [1, 2, 3, 4, 5, 6, 7]),
    ],
)
def test_weekdays_are_read_as_typed(text, expected_weekdays):
    assert parse_weekdays(text) == expected_weekdays


def test_weekdays_with_an_unknown_word_are_refused():
    with pytest.raises(ValueError, match="Enter days"):
        parse_weekdays("Mon-Sat except Thu")
