"""Allow one pending payment per booking and amount"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def _replace_pending_index(column_names: list[str]) -> None:
    op.drop_index("uq_payments_pending", table_name="payments")
    op.create_index(
        "uq_payments_pending", "payments", column_names, unique=True, postgresql_where=sa.text("state = 'pending'")
    )


def upgrade() -> None:
    _replace_pending_index(["booking_id", "amount_paise"])


def downgrade() -> None:
    _replace_pending_index(["booking_id"])
