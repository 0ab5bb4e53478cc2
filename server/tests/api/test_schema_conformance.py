import asyncio

import pytest
import schemathesis
from hypothesis import given
from pydantic.alias_generators import to_snake
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from kushal.main import MAX_BODY_BYTES
from tests.support.operations import OPENAPI_DOCUMENT
from tests.support.servers import serve_on_loopback

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.fixture(scope="module")
async def base_url(app):
    async with serve_on_loopback(app) as address:
        yield f"http://{address}"


def insert_stored_ids(case, ids):
    """Replace the generated ids of `case`, which would stop almost every request at its first lookup."""
    for fields in (case.path_parameters, case.query, case.body):
        if isinstance(fields, dict):
            fields.update({name: ids[to_snake(name)] for name in fields if to_snake(name) in ids})


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_requests_get_only_declared_responses(base_url, account, add_records, operation):
    ids = await add_records(account)

    def send_case(case):
        case.call_and_validate(base_url=base_url, headers={"Authorization": f"Bearer {account.token}"}, checks=CHECKS)

    @given(operation.as_strategy())
    def send_valid_cases(case):
        insert_stored_ids(case, ids)
        send_case(case)

    # An operation without parameters has no invalid case.
    @given(operation.as_strategy(generation_mode=schemathesis.GenerationMode.NEGATIVE) | operation.as_strategy())
    def send_arbitrary_cases(case):
        send_case(case)

    await asyncio.to_thread(send_valid_cases)
    await asyncio.to_thread(send_arbitrary_cases)


async def test_oversized_body_gets_a_declared_response(base_url):
    case = SCHEMA["/members"]["POST"].Case(body={"name": "a" * MAX_BODY_BYTES})

    response = await asyncio.to_thread(case.call_and_validate, base_url=base_url, checks=CHECKS)

    assert response.status_code == 413
