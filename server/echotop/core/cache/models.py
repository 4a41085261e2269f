from datetime import datetime

from sqlmodel import Column, DateTime, Field, SQLModel


class CachedResponse(SQLModel, table=True):
    __tablename__ = "cached_response"

    key: str = Field(primary_key=True)
    gzip_body: bytes
    expires_at: datetime = Field(
        sa_column=Column(DateTime(timezone=True), nullable=False, index=True)
    )
