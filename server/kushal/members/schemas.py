from datetime import date
from uuid import UUID

from kushal.core.phone import Phone
from kushal.core.schemas import ApiModel, CalendarDate, Latitude, Longitude, LongText, Name, Pincode
from kushal.members.models import Relation, Sex
from kushal.providers.schemas import NearbyProviderResponse


class PersonInput(ApiModel):
    name: Name
    dob: CalendarDate
    sex: Sex


class MemberInput(PersonInput):
    relation: Relation


class MemberResponse(ApiModel):
    id: UUID
    name: str
    dob: date
    sex: Sex
    relation: Relation
    is_self: bool
    pharmacy_id: UUID | None


class MemberPharmacyInput(ApiModel):
    pharmacy_id: UUID


class NearestChemistResponse(ApiModel):
    chemist: NearbyProviderResponse | None


class LocationResponse(ApiModel):
    label: str | None = None
    city: str | None
    pincode: str | None = None
    lat: float
    lng: float


class AddressInput(ApiModel):
    line: LongText
    pincode: Pincode
    label: Name = "Home"
    contact_phone: Phone | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None


class AddressResponse(ApiModel):
    id: UUID
    label: str
    line: str
    pincode: str
    contact_phone: str
    lat: float | None
    lng: float | None
