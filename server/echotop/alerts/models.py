from datetime import datetime

from sqlmodel import Column, DateTime, Field, SQLModel


class AlertZone(SQLModel, table=True):
    """The simplified area of a forecast, county or fire zone."""

    __tablename__ = "alert_zone"

    id: str = Field(primary_key=True)
    area_wkb: bytes
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
