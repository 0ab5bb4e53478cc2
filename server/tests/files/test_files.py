import pytest
from sqlalchemy import delete, select

from kushal.auth.models import User
from kushal.files.models import StoredFile
from kushal.files.service import MAX_FILE_BYTES, MAX_UPLOADS_PER_DAY, erase_user_files
from tests.support.files import JPEG_CONTENT, PDF_CONTENT, PNG_CONTENT, is_in_storage, post_file, upload_prescription
from tests.support.responses import get_refusal

CONTENT_BY_MIME = {"image/jpeg": JPEG_CONTENT, "image/png": PNG_CONTENT, "application/pdf": PDF_CONTENT}


@pytest.mark.parametrize("mime", CONTENT_BY_MIME)
async def test_owner_downloads_the_content_with_the_type_of_its_bytes(client, mime):
    uploaded_file = await upload_prescription(client, CONTENT_BY_MIME[mime])

    response = await client.get(uploaded_file["url"])

    assert (response.headers["Content-Type"], response.content) == (mime, CONTENT_BY_MIME[mime])


@pytest.mark.parametrize("content", [b"", b"<html><body>Rx</body></html>", b"GIF89a\x01\x00\x01\x00"])
async def test_other_type_is_refused_despite_its_pdf_name(client, content):
    assert get_refusal(await post_file(client, content)) == (415, "file_type_unsupported")


@pytest.mark.parametrize(("excess_bytes", "expected"), [(0, (201, None)), (1, (413, "file_too_large"))])
async def test_size_limit_is_10_mb(client, excess_bytes, expected):
    assert get_refusal(await post_file(client, PDF_CONTENT.ljust(MAX_FILE_BYTES + excess_bytes))) == expected


async def test_another_account_cannot_download_the_file(client, other_account):
    uploaded_file = await upload_prescription(client)

    assert get_refusal(await other_account.client.get(uploaded_file["url"])) == (404, "not_found")


async def test_uploads_are_limited_per_day(client):
    for _ in range(MAX_UPLOADS_PER_DAY):
        await upload_prescription(client)

    assert get_refusal(await post_file(client, PDF_CONTENT)) == (429, "rate_limit_exceeded")


@pytest.mark.parametrize(("hours", "is_kept"), [(23, True), (24, False)])
async def test_unattached_file_is_kept_for_a_day(client, clock, runtime, run_jobs, hours, is_kept):
    uploaded_file = await upload_prescription(client)

    clock.advance(hours=hours)
    await run_jobs()

    assert is_in_storage(runtime, uploaded_file["id"]) == is_kept


async def test_erasure_deletes_only_the_files_of_that_user(account, other_account, session, clock, runtime, run_jobs):
    uploaded_files = [await upload_prescription(owner.client) for owner in (account, other_account)]

    await erase_user_files(session, user_id=account.user_id, now=clock.now)
    await session.execute(delete(User).where(User.id == account.user_id))
    await run_jobs()

    assert [is_in_storage(runtime, uploaded_file["id"]) for uploaded_file in uploaded_files] == [False, True]


async def test_erasure_that_is_rolled_back_loses_nothing(account, clock, runtime, run_jobs):
    uploaded_file = await upload_prescription(account.client)

    async with runtime.session_factory() as transaction:
        await erase_user_files(transaction, user_id=account.user_id, now=clock.now)
        await run_jobs()
        await transaction.rollback()

    assert (await account.client.get(uploaded_file["url"])).content == PDF_CONTENT


async def test_unwritable_storage_is_reported_and_stores_no_row(client, session, runtime, tmp_path, monkeypatch):
    regular_file = tmp_path / "storage"
    regular_file.touch()
    monkeypatch.setattr(runtime.settings, "file_storage_url", str(regular_file))

    response = await post_file(client, PDF_CONTENT)

    assert get_refusal(response) == (503, "file_storage_unavailable")
    assert await session.scalar(select(StoredFile)) is None


async def test_metadata_repeats_the_upload_response(client):
    uploaded_file = await upload_prescription(client)

    response = await client.get(f"/files/{uploaded_file['id']}/metadata")

    assert response.json() == uploaded_file
