from datetime import datetime

from sqlmodel import Column, DateTime, Field, SQLModel


class RadarAnalysis(SQLModel, table=True):
    """The precipitation of one MRMS domain at one time. A row never changes."""

    __tablename__ = "radar_analysis"

    domain: str = Field(primary_key=True)
    time: datetime = Field(sa_column=Column(DateTime(timezone=True), primary_key=True))
    fetched_at: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
    has_precip_type: bool
    mosaic: bytes
    # A NumPy file. It is null when there was no earlier mosaic to compare with.
    motion: bytes | None
