import pytest

from tests.sync_client import build_day_log_item, build_hike_item, push_items


@pytest.fixture
def hike(client):
    """The item of a pushed hike."""
    item = build_hike_item()
    push_items(client, item)
    return item


@pytest.fixture
def day_log(client, hike):
    """The item of a pushed day log of `hike`."""
    item = build_day_log_item(hike)
    push_items(client, item)
    return item
