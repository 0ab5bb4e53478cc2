import re

import pytest
from fastapi.routing import iter_route_contexts

from kushal.backoffice.app import PROTECTED_ROUTERS
from kushal.staff.accounts import disable_staff_account, save_staff_account
from kushal.staff.schemas import StaffAccountInput
from kushal.staff.sessions import MAX_FAILED_ATTEMPTS_PER_EMAIL
from tests.support.backoffice import get_input_value, get_page_text, submit_form

SIGN_IN_PATH = "/backoffice/sign-in"
CREDENTIALS = {"email": "imran@kushal.test", "password": "a-long-staff-password"}


@pytest.fixture
async def browser(anonymous_client, session, clock):
    await save_staff_account(session, account_input=StaffAccountInput(name="Imran", **CREDENTIALS), now=clock.now)
    anonymous_client.follow_redirects = True
    return anonymous_client


async def submit_credentials(browser, *, query="", **overrides):
    return await submit_form(browser, SIGN_IN_PATH + query, CREDENTIALS | overrides, page=SIGN_IN_PATH)


async def is_signed_in(client):
    response = await client.get("/backoffice/labs", follow_redirects=False)
    return response.status_code == 200


async def test_email_is_accepted_in_any_case(browser):
    await submit_credentials(browser, email=" Imran@Kushal.test ")

    assert await is_signed_in(browser)


async def test_session_cookie_is_secure_and_hidden_from_scripts(browser):
    response = await submit_credentials(browser)

    attributes = set(response.history[0].headers["Set-Cookie"].split("; "))
    assert {"HttpOnly", "Secure", "SameSite=lax", "Path=/backoffice"} <= attributes


@pytest.mark.parametrize("overrides", [{"password": "wrong"}, {"email": "nobody@kushal.test"}])
async def test_wrong_credentials_get_one_message(browser, overrides):
    response = await submit_credentials(browser, **overrides)

    assert "That email or password isn't right" in get_page_text(response)
    assert not await is_signed_in(browser)


async def test_correct_password_is_refused_after_too_many_failures(browser):
    for _ in range(MAX_FAILED_ATTEMPTS_PER_EMAIL):
        await submit_credentials(browser, password="wrong")

    assert "try again in 15 min" in get_page_text(await submit_credentials(browser))


async def test_sign_in_returns_to_the_requested_page(browser):
    sign_in_page = await browser.get("/backoffice/bookings?queue=report_due&page=2")

    response = await submit_credentials(browser, query=f"?{sign_in_page.url.params}")

    assert response.url.raw_path == b"/backoffice/bookings?queue=report_due&page=2"


async def test_sign_in_ignores_a_next_page_outside_the_back_office(browser):
    response = await submit_credentials(browser, query="?next=/packages")

    assert response.url.path.startswith("/backoffice/")


async def test_session_expires_after_12_hours(staff_client, clock):
    clock.advance(hours=12)

    assert not await is_signed_in(staff_client)


async def test_sign_out_revokes_the_session(staff_client):
    await submit_form(staff_client, "/backoffice/sign-out")

    assert not await is_signed_in(staff_client)


async def test_disabling_an_account_revokes_its_sessions(staff_client, staff, session):
    await disable_staff_account(session, email=staff.email)

    assert not await is_signed_in(staff_client)


async def test_disabled_account_cannot_sign_in(browser, session):
    await disable_staff_account(session, email=CREDENTIALS["email"])

    assert (await submit_credentials(browser)).status_code == 401


def list_protected_paths(method):
    routes = [route for router in PROTECTED_ROUTERS for route in iter_route_contexts(router.routes)]
    return ["/backoffice" + re.sub(r"{\w+}", "1", route.path) for route in routes if method in route.methods]


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_app_token_opens_no_route(client, method):
    responses = [await client.request(method, path) for path in list_protected_paths(method)]

    assert {response.headers["Location"].split("?")[0] for response in responses} == {SIGN_IN_PATH}


async def test_every_form_refuses_the_csrf_token_of_another_session(staff_client, anonymous_client):
    fields = {"csrf_token": get_input_value(await anonymous_client.get(SIGN_IN_PATH), "csrf_token")}

    responses = [await staff_client.post(path, data=fields) for path in list_protected_paths("POST")]

    assert {response.status_code for response in responses} == {403}


async def test_sign_in_needs_a_csrf_token(browser):
    assert (await browser.post(SIGN_IN_PATH, data=CREDENTIALS)).status_code == 403


def test_openapi_document_omits_the_back_office(app):
    assert [path for path in app.openapi()["paths"] if "backoffice" in path] == []


async def test_pages_forbid_scripts(anonymous_client):
    response = await anonymous_client.get(SIGN_IN_PATH)

    assert "script-src 'none'" in response.headers["Content-Security-Policy"]


@pytest.mark.parametrize(("path", "expected"), [("sign-in", "no-store"), ("static/theme.css", "no-cache")])
async def test_only_static_files_may_be_stored_in_a_cache(anonymous_client, path, expected):
    response = await anonymous_client.get(f"/backoffice/{path}")

    assert response.headers["Cache-Control"] == expected
