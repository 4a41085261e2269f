from datetime import timedelta

import pytest

from echotop.core.errors import ProviderError
from echotop.core.feeds.shrink_guard import ShrinkGuard
from tests.support.fake_clock import START_TIME

INTERVAL = timedelta(minutes=1)


def check_counts(first_count, second_count, interval_count=1):
    guard = ShrinkGuard("example", INTERVAL)
    guard.check_item_count(first_count, START_TIME)
    guard.check_item_count(second_count, START_TIME + interval_count * INTERVAL)


@pytest.mark.parametrize(("first_count", "second_count"), [(100, 50), (19, 0)])
def test_small_decrease_is_accepted_without_a_warning(caplog, first_count, second_count):
    check_counts(first_count, second_count)

    assert caplog.text == ""


@pytest.mark.parametrize(("item_count", "interval_count"), [(49, 2), (0, 1000)])
def test_partial_or_empty_body_is_rejected(item_count, interval_count):
    with pytest.raises(ProviderError, match=f"shrank from 100 to {item_count}"):
        check_counts(100, item_count, interval_count)


def test_persistent_decrease_is_accepted_with_a_warning(caplog):
    check_counts(100, 49, interval_count=3)

    assert "shrank from 100 to 49" in caplog.text
