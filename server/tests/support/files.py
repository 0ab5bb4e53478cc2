from pathlib import Path
from uuid import UUID

from dev.sample_data.documents import build_document

PDF_CONTENT = build_document(title="Report", subtitle="Asha Kulkarni", rows=[["TSH", "2.1", "mIU/L"]])
PNG_CONTENT = b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR\x00\x00\x00\x01\x00\x00\x00\x01\x08\x02\x00\x00\x00"
JPEG_CONTENT = b"\xff\xd8\xff\xe0\x00\x10JFIF\x00\x01\x01\x00\x00\x01\x00\x01\x00\x00\xff\xd9"


async def post_file(client, content):
    return await client.post("/files", files={"file": ("scan.pdf", content, "application/pdf")})


async def upload_prescription(client, content=PDF_CONTENT):
    return (await post_file(client, content)).raise_for_status().json()


def is_in_storage(runtime, file_id):
    return any(Path(runtime.settings.file_storage_url).rglob(UUID(file_id).hex))
