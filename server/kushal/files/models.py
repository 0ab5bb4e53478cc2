from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kushal.core.database import Record


class FileKind(StrEnum):
    PRESCRIPTION = "prescription"
    REPORT = "report"


class StoredFile(Record):
    __tablename__ = "files"
    __table_args__ = (
        # Makes deleting a user fail unless erase_user_files has run, so that no content is left in storage.
        CheckConstraint("owner_user_id IS NOT NULL OR delete_after IS NOT NULL", name="owner_user_id"),
        Index("ix_files_delete_after", "delete_after", postgresql_where=text("delete_after IS NOT NULL")),
    )

    # The row must outlive its owner until the job has deleted the content.
    owner_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    kind: Mapped[FileKind]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    created_at: Mapped[datetime]
    # Null while a booking refers to the file.
    delete_after: Mapped[datetime | None]

    @property
    def url(self) -> str:
        return f"/files/{self.id}"
