"""Distance in SQL. The earthdistance extension is not used, because only a superuser can create it."""

from dataclasses import dataclass
from math import cos, degrees, radians

from sqlalchemy import ColumnElement, Double, func

from kushal.providers.models import Provider

EARTH_RADIUS_KM = 6371.0088


@dataclass(frozen=True)
class SearchArea:
    lat: float
    lng: float
    radius_km: float


def build_distance_km(area: SearchArea) -> ColumnElement[float]:
    """Return the haversine distance from the center of `area` to a provider."""
    lat_term = func.power(func.sin(func.radians(Provider.lat - area.lat) * 0.5), 2)
    lng_term = func.power(func.sin(func.radians(Provider.lng - area.lng) * 0.5), 2)
    haversine = lat_term + lng_term * func.cos(func.radians(Provider.lat)) * cos(radians(area.lat))
    return func.asin(func.sqrt(haversine), type_=Double) * (2 * EARTH_RADIUS_KM)


def build_area_condition(area: SearchArea) -> ColumnElement[bool]:
    """Match providers inside `area`. The bounding box lets the location index exclude most rows."""
    lat_delta = degrees(area.radius_km / EARTH_RADIUS_KM)
    lng_delta = lat_delta / cos(radians(area.lat))
    return (
        Provider.lat.between(area.lat - lat_delta, area.lat + lat_delta)
        & Provider.lng.between(area.lng - lng_delta, area.lng + lng_delta)
        & (build_distance_km(area) <= area.radius_km)
    )
