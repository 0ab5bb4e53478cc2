import pytest

from kushal.core.money import format_rupees


@pytest.mark.parametrize(
    ("amount_paise", "expected_text"), [(9_900, "₹99"), (149_950, "₹1,499.50"), (1_234_567_800, "₹1,23,45,678")]
)
def test_rupees_use_indian_digit_grouping(amount_paise, expected_text):
    assert format_rupees(amount_paise) == expected_text
