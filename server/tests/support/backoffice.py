import re

from markupsafe import Markup

from kushal.backoffice.cookies import SESSION_COOKIE
from kushal.staff.models import StaffAccount
from kushal.staff.sessions import create_staff_session


async def sign_in_staff(client, session, *, staff, now):
    """Give `client` a new session, skipping the slow password check. Call it again after moving the clock 12 hours."""
    client.cookies.set(SESSION_COOKIE, create_staff_session(session, staff=staff, now=now))
    client.follow_redirects = True
    await session.flush()


async def create_staff(session, *, now):
    staff = StaffAccount(email="neha@kushal.test", name="Neha Joshi", password_hash="", is_enabled=True, created_at=now)
    session.add(staff)
    await session.flush()
    return staff


def get_input_value(response, name):
    return Markup(re.search(rf'name="{name}"[^>]* value="([^"]*)"', response.text)[1]).unescape()


def get_page_text(response):
    """Return the visible text of the page's main element, with whitespace collapsed."""
    return Markup(response.text[response.text.index("<main") :]).striptags()


async def read_page(client, path, **params):
    return get_page_text((await client.get(path, params=params)).raise_for_status())


async def submit_form(client, action, fields=None, *, page="/backoffice/audit-log", files=None):
    """Post `fields` to `action` as a form on `page` does, and return the page that follows."""
    form_page = await client.get(page)
    data = {"csrf_token": get_input_value(form_page, "csrf_token")} | (fields or {})
    return await client.post(action, data=data, files=files, headers={"Referer": str(form_page.url)})
