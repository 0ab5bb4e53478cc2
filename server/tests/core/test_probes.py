import pytest

from dev.databases import get_database_url
from kushal.core.database import create_database_engine


async def test_server_with_a_database_is_ready(anonymous_client):
    assert (await anonymous_client.get("/readyz")).status_code == 200


@pytest.mark.parametrize(("path", "expected_status"), [("/livez", 200), ("/readyz", 503)])
async def test_server_without_a_database_is_live_but_not_ready(
    anonymous_client, runtime, monkeypatch, path, expected_status
):
    monkeypatch.setattr(runtime, "engine", create_database_engine(get_database_url("_missing")))

    assert (await anonymous_client.get(path)).status_code == expected_status
