from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from echotop.alerts.models import AlertZone
from echotop.database import Database


class ZoneRepository:
    def __init__(self, database: Database) -> None:
        self._database = database

    async def list_by_ids(self, zone_ids: list[str]) -> list[AlertZone]:
        statement = select(AlertZone).where(col(AlertZone.id).in_(zone_ids))
        async with self._database.begin_session() as session:
            return list(await session.exec(statement))

    async def upsert_zone(self, row: AlertZone) -> None:
        values = row.model_dump()
        statement = insert(AlertZone).values(values)
        async with self._database.begin_session() as session:
            await session.exec(statement.on_conflict_do_update(index_elements=["id"], set_=values))
