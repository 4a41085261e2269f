from datetime import datetime

from sqlmodel import Column, DateTime, Field, SQLModel


class ProviderCallWindow(SQLModel, table=True):
    """The calls of all processes in the current window of one `CallLimit`."""

    __tablename__ = "provider_call_window"

    provider_name: str = Field(primary_key=True)
    started_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
    call_count: int
