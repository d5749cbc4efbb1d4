import pytest


@pytest.mark.parametrize("path", ["/sync/pull", "/pings", "/share-links"])
def test_http_cache_of_a_phone_may_not_store_json(client, path):
    assert client.get(path).cache_control.no_store
