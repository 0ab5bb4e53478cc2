from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kushal.core.database import Record


class ImportDraft(Record):
    """An uploaded file between its preview and its confirmation. It is deleted with its staff session."""

    __tablename__ = "import_drafts"

    token_digest: Mapped[str] = mapped_column(ForeignKey("staff_sessions.token_digest", ondelete="CASCADE"), index=True)
    importer_name: Mapped[str]
    content: Mapped[bytes]
    # Not JSONB, which cannot hold a NUL: these values are validated only by the preview.
    defaults: Mapped[dict[str, str]] = mapped_column(JSON)
