import pytest
from sqlmodel import Session, select

from dev.databases import set_data_source
from echotop.core.feeds.models import FeedBody


@pytest.mark.parametrize(("next_source", "expected_names"), [("live", []), ("sample", ["alerts"])])
def test_rows_are_deleted_when_the_data_source_changes(
    database_url, database_engine, clock, next_source, expected_names
):
    set_data_source(database_url, "sample")
    with Session(database_engine) as session, session.begin():
        session.add(FeedBody(name="alerts", body=b"{}", fetched_at=clock()))

    set_data_source(database_url, next_source)

    with Session(database_engine) as session:
        assert session.exec(select(FeedBody.name)).all() == expected_names
