import re
from uuid import uuid4

import jwt
import pytest
from fastapi.routing import iter_route_contexts

from kushal.main import create_api
from tests.support.responses import get_refusal

PUBLIC_PATHS = {"/auth/code", "/auth/verify", "/livez", "/openapi.json", "/payments/return", "/readyz"}
# From the route table, which also holds the routes that the OpenAPI document omits.
PRIVATE_ROUTES = [
    (method, route.path_format)
    for route in iter_route_contexts(create_api().routes)
    for method in route.methods or ()
    if route.path_format not in PUBLIC_PATHS
]


@pytest.fixture
def assert_every_route_refuses(create_client):
    async def assert_refusals(token, error_code):
        client = await create_client(token)
        refusals = {
            (method, path): get_refusal(await client.request(method, re.sub(r"{\w+}", str(uuid4()), path)))
            for method, path in PRIVATE_ROUTES
        }
        assert refusals == dict.fromkeys(PRIVATE_ROUTES, (401, error_code))

    return assert_refusals


def test_route_table_holds_the_routes_of_included_routers():
    assert ("POST", "/bookings/{booking_id}/cancel") in PRIVATE_ROUTES


async def test_missing_token_is_refused(assert_every_route_refuses):
    await assert_every_route_refuses(None, "token_invalid")


async def test_expired_token_is_refused(assert_every_route_refuses, account, clock):
    clock.advance(days=90)

    await assert_every_route_refuses(account.token, "token_expired")


async def test_revoked_token_is_refused(assert_every_route_refuses, account):
    await account.client.post("/auth/sign-out")

    await assert_every_route_refuses(account.token, "token_revoked")


@pytest.mark.parametrize(
    ("algorithm", "key"), [("HS256", jwt.Key.load("a-key-that-the-server-does-not-use", "HS256")), ("none", None)]
)
async def test_forged_token_is_refused(assert_every_route_refuses, account, algorithm, key):
    claims = jwt.decode(account.token, options={"verify_signature": False})

    await assert_every_route_refuses(jwt.encode(claims, key, algorithm), "token_invalid")
