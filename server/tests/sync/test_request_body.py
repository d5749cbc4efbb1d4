import gzip
import json

import pytest

from blazebook.sync.routes import MAX_PUSH_BYTES
from tests.sync_client import build_day_log_item, build_hike_item, pull_entity, push_items


def post_body(client, data, encoding="gzip", content_type="application/json"):
    return client.post("/sync/push", data=data, content_type=content_type, headers={"Content-Encoding": encoding})


def pad_empty_push(size):
    return b'{"items": []}'.ljust(size)


def test_gzip_body_is_accepted(client):
    response = post_body(client, gzip.compress(json.dumps({"items": [build_hike_item()]}).encode()))

    assert response.json["results"] == [{"status": "applied"}]


def test_body_at_the_decompressed_limit_is_accepted(client):
    assert post_body(client, gzip.compress(pad_empty_push(MAX_PUSH_BYTES))).status_code == 200


@pytest.mark.parametrize(("encoding", "encode"), [("gzip", gzip.compress), ("identity", bytes)])
def test_body_past_the_limit_is_refused_with_the_limit(client, encoding, encode):
    response = post_body(client, encode(pad_empty_push(MAX_PUSH_BYTES + 1)), encoding)

    assert response.status_code == 413
    assert str(MAX_PUSH_BYTES) in response.json["message"]


def test_decompression_stops_at_the_limit(client):
    # Reading as far as the corrupt tail would answer 400.
    body = gzip.compress(bytes(2 * MAX_PUSH_BYTES))[:-8] + b"corrupt!"

    assert post_body(client, body).status_code == 413


@pytest.mark.parametrize(
    "body",
    [b"not gzip", gzip.compress(b'{"items": []}')[:-9], gzip.compress(b"<html>"), gzip.compress(b"[" * 100_000)],
    ids=["not gzip", "truncated", "not JSON", "deeply nested"],
)
def test_unreadable_body_is_a_bad_request(client, body):
    assert post_body(client, body).json["code"] == "bad_request"


@pytest.mark.parametrize(("encoding", "content_type"), [("br", "application/json"), ("identity", "text/plain")])
def test_unsupported_format_is_refused(client, encoding, content_type):
    assert post_body(client, b'{"items": []}', encoding, content_type).status_code == 415


def test_push_of_501_items_is_refused_whole(client):
    response = client.post("/sync/push", json={"items": [build_hike_item() for _ in range(501)]})

    assert "500" in response.json["fields"]["items"]
    assert pull_entity(client, "hike") == []


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("gzip, deflate, br", "br")])
def test_pull_uses_the_best_accepted_compression(client, hike, accepted, expected):
    push_items(client, build_day_log_item(hike))

    assert client.get("/sync/pull", headers={"Accept-Encoding": accepted}).content_encoding == expected
