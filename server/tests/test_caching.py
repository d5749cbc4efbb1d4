"""A phone's HTTP cache would keep responses on disk after sign-out."""

import pytest

from tests.builders import create_uploaded_photo


@pytest.mark.parametrize("path", ["/sync/pull", "/pings", "/share-links", "/unknown"])
def test_json_may_not_be_stored(client, path):
    assert client.get(path).cache_control.no_store


def test_photo_may_not_be_stored(client, account):
    assert client.get(f"/media/{create_uploaded_photo(account).id}").cache_control.no_store
