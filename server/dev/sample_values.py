"""What a person needs to know to try the sample data. The terminal and the dev panel both show it."""

from dev.sample_data.cities import CITIES
from dev.sample_data.logins import FAMILY_PHONE, NEAR_ACTIVE_TIER_PHONE, NEW_USER_PHONE, STAFF_EMAIL, STAFF_PASSWORD
from kushal.core.schemas import ApiModel
from tests.fakes.payment_provider import TEST_CARD_NUMBER


class SampleValue(ApiModel):
    value: str
    description: str


def list_sample_values(base_url: str) -> list[SampleValue]:
    served_ranges = ", ".join(f"{city.name} {city.first_pincode}–{city.last_pincode}" for city in CITIES[:4])
    descriptions = {
        NEW_USER_PHONE.removeprefix("+91"): "New account; any other mobile number works too",
        FAMILY_PHONE.removeprefix("+91"): "Asha, with a family and history",
        NEAR_ACTIVE_TIER_PHONE.removeprefix("+91"): "490 points at each sign-in; Connect in Health reaches Active",
        f"{base_url}/backoffice": "Back office",
        STAFF_EMAIL: "Staff email",
        STAFF_PASSWORD: "Staff password",
        TEST_CARD_NUMBER: "Test card",
        "411038": f"Served pincode; also {served_ranges} and {len(CITIES) - 4} more cities",
        "194101": "Pincode that is not served",
    }
    return [SampleValue(value=value, description=description) for value, description in descriptions.items()]
