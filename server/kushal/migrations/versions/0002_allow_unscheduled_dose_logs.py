"""Allow unscheduled dose logs"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.alter_column("dose_logs", "schedule_id", nullable=True)


def downgrade() -> None:
    op.execute("DELETE FROM dose_logs WHERE schedule_id IS NULL")
    op.alter_column("dose_logs", "schedule_id", nullable=False)
