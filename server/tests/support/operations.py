"""Builds a valid request for any operation of the OpenAPI document, so that a new route is tested without a list."""

from dataclasses import dataclass

from pydantic.alias_generators import to_snake

from kushal.main import create_api
from tests.support.bookings import DEFAULT_SLOT_START
from tests.support.files import PDF_CONTENT
from tests.support.health import build_sample
from tests.support.medicines import build_medicine
from tests.support.members import build_address, build_member, build_profile
from tests.support.providers import CENTER
from tests.support.time import DEFAULT_NOW, parse_ist

OPENAPI_DOCUMENT = create_api().openapi()
PUBLIC_OPERATION_NAMES = {"request_code", "verify_code"}

# A value for each required field that is not an id, by its snake-case name.
FIELD_VALUES = {
    **build_medicine(),
    **build_profile(),
    **build_member(),
    **build_address(),
    **CENTER,
    "at": DEFAULT_NOW.isoformat(),
    "days": 30,
    "display_name": "Asha K.",
    "dose": 1,
    "due_at": parse_ist("2027-01-11 20:00").isoformat(),
    "file": PDF_CONTENT,
    "samples": [build_sample("weight", 70, source="manual")],
    "slot_start": DEFAULT_SLOT_START.isoformat(),
    "status": "undone",
}
# The locations are named as httpx2 names its request arguments.
LOCATIONS = {"path": "path", "query": "params", "application/json": "json", "multipart/form-data": "files"}


def _is_id(field_name):
    return to_snake(field_name).endswith("_id")


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    # Holds every required field, and every id even if it is optional.
    location_by_field_name: dict[str, str]

    def list_id_names(self):
        return [to_snake(field_name) for field_name in self.location_by_field_name if _is_id(field_name)]

    async def send_request(self, client, ids):
        values = FIELD_VALUES | ids
        arguments = {}
        for field_name, location in self.location_by_field_name.items():
            arguments.setdefault(location, {})[field_name] = values[to_snake(field_name)]
        return await client.request(self.method, self.path.format(**arguments.pop("path", {})), **arguments)


def _iterate_fields(definition):
    """Yield the name, location and required flag of each parameter and top-level body field."""
    for parameter in definition.get("parameters", []):
        yield parameter["name"], parameter["in"], parameter["required"]
    for media_type, content in definition.get("requestBody", {}).get("content", {}).items():
        schema = OPENAPI_DOCUMENT["components"]["schemas"][content["schema"]["$ref"].rpartition("/")[2]]
        for name in schema["properties"]:
            yield name, media_type, name in schema["required"]


def _build_operation(method, path, definition):
    location_by_field_name = {
        name: LOCATIONS[location]
        for name, location, is_required in _iterate_fields(definition)
        if is_required or _is_id(name)
    }
    return Operation(definition["operationId"], method.upper(), path, location_by_field_name)


PRIVATE_OPERATIONS = [
    _build_operation(method, path, definition)
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
    if definition["operationId"] not in PUBLIC_OPERATION_NAMES
]
