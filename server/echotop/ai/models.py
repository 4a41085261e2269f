from datetime import datetime

from sqlmodel import Column, DateTime, Field, SQLModel


class AiUsage(SQLModel, table=True):
    """The request count of one device, of one client address, or of the whole service."""

    __tablename__ = "ai_usage"

    quota_key: str = Field(primary_key=True)
    request_count: int
    resets_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
