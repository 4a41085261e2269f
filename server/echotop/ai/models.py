from datetime import date, datetime

from sqlmodel import Column, DateTime, Field, SQLModel


class AiUsage(SQLModel, table=True):
    """The request count of one device, of one client address, or of the whole service."""

    __tablename__ = "ai_usage"

    quota_key: str = Field(primary_key=True)
    request_count: int
    resets_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))


class AiReport(SQLModel, table=True):
    """An answer that a user reported."""

    __tablename__ = "ai_report"

    id: int | None = Field(default=None, primary_key=True)
    # A time of day could be joined with a proxy's log to find the sender.
    reported_on: date
    reason: str
    question: str
    answer: str
