import pytest
from fastapi.routing import iter_route_contexts
from sqlalchemy import event
from sqlalchemy.ext.asyncio import async_sessionmaker

from kushal.backoffice.app import PROTECTED_ROUTERS
from tests.support.community import insert_points, join_community, post_cheer
from tests.support.health import store_steps
from tests.support.operations import PRIVATE_OPERATIONS

STAFF_PAGE_PATHS = [
    *(
        f"/backoffice{route.path_format}"
        for router in PROTECTED_ROUTERS
        for route in iter_route_contexts(router.routes)
        if "GET" in route.methods and "{" not in route.path_format
    ),
    # The tabs that list the records of add_records.
    "/backoffice/bookings?queue=needs_collector",
    "/backoffice/providers?status=verified",
    "/backoffice/refills?queue=ready",
]


@pytest.fixture
def count_statements(runtime):
    """Return a function that awaits a request, which must succeed, and returns how many statements it ran."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    async def count(request):
        statements.clear()
        (await request).raise_for_status()
        assert statements
        return len(statements)

    event.listen(runtime.autocommit_engine.sync_engine, "before_cursor_execute", record_statement, named=True)
    yield count
    event.remove(runtime.autocommit_engine.sync_engine, "before_cursor_execute", record_statement)


@pytest.fixture
def create_filled_account(session, create_account, add_records):
    async def create(record_count):
        """Return an account with `record_count` records of each kind, all for one member, and the latest ids."""
        account = await create_account()
        ids = {}
        for index in range(record_count):
            ids = await add_records(account, ids.get("member_id"))
            await insert_points(session, account, 10, day=f"2026-12-{10 + index}")
            neighbor = await create_account()
            await join_community(neighbor)
            await store_steps(neighbor, 9000)
            await post_cheer(neighbor, account)
        return account, ids | {"to_user_id": neighbor.user_id}

    return create


@pytest.fixture
def count_operation_statements(runtime, monkeypatch, count_statements):
    async def count(account, ids):
        """Count each operation's statements in an outer transaction that is rolled back, so all see the same rows."""
        counts = {}
        for operation in PRIVATE_OPERATIONS:
            async with runtime.engine.connect() as connection:
                await connection.begin()
                with monkeypatch.context() as patch:
                    patch.setattr(runtime, "session_factory", async_sessionmaker(connection, expire_on_commit=False))
                    counts[operation.name] = await count_statements(operation.send_request(account.client, ids))
        return counts

    return count


async def test_no_api_route_runs_more_statements_for_more_rows(create_filled_account, count_operation_statements):
    counts_for_one_row = await count_operation_statements(*await create_filled_account(1))

    counts_for_three_rows = await count_operation_statements(*await create_filled_account(3))

    # A count can fall: a provider search skips its second pass when the first fills the page.
    assert [name for name, count in counts_for_three_rows.items() if count > counts_for_one_row[name]] == []


async def test_no_staff_list_runs_more_statements_for_more_rows(create_filled_account, staff_client, count_statements):
    await create_filled_account(1)
    counts_for_one_row = {path: await count_statements(staff_client.get(path)) for path in STAFF_PAGE_PATHS}

    await create_filled_account(2)
    counts_for_three_rows = {path: await count_statements(staff_client.get(path)) for path in STAFF_PAGE_PATHS}

    assert counts_for_three_rows == counts_for_one_row
