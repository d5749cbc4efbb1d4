import pytest

from tests.builders import create_account, create_hike
from tests.pages.helpers import NOW
from tests.sharing.builders import create_share_link


@pytest.fixture(autouse=True)
def fixed_time(clock):
    clock.move_to(NOW)


@pytest.fixture
def account(fixed_time):
    return create_account("Moss", sharing_enabled=True)


@pytest.fixture
def hike(account):
    return create_hike(account, planned_miles=200)


@pytest.fixture
def open_link(account, anonymous_client):
    """Opens `path` under a new share link of `account`. Keyword arguments override the link's columns."""
    return lambda path="", **columns: anonymous_client.get(f"/s/{create_share_link(account, **columns).token}{path}")
