from datetime import datetime

from sqlmodel import Column, DateTime, Field, SQLModel


class FeedBody(SQLModel, table=True):
    """The latest valid body of a polled feed."""

    __tablename__ = "feed_body"

    name: str = Field(primary_key=True)
    body: bytes
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
