"""Create health sample tombstones"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    metrics = ("steps", "heartRate", "bloodPressure", "glucose", "spo2", "weight")
    op.create_table(
        "health_sample_tombstones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("metric", sa.Enum(*metrics, name="healthmetric", native_enum=False, length=32), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("diastolic", sa.Double(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_health_sample_tombstones_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_health_sample_tombstones")),
    )
    op.create_index(op.f("ix_health_sample_tombstones_member_id_at"), "health_sample_tombstones", ["member_id", "at"])
