"""Builds push items and calls the sync endpoints as a phone does."""

from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

START_TIME = datetime(2026, 4, 1, 10, tzinfo=UTC)


def get_timestamp(minutes=0, milliseconds=0):
    """Return a time after `START_TIME`, in the server's format."""
    time = START_TIME + timedelta(minutes=minutes, milliseconds=milliseconds)
    return time.isoformat().replace("+00:00", "Z")


def build_item(entity, payload, record_id=None):
    record_id = str(record_id or uuid4())
    return {"entity": entity, "recordId": record_id, "op": "upsert", "payload": payload, "updatedAt": get_timestamp()}


def build_hike_item(**fields):
    return build_item("hike", {"name": "AT 2026", "trailName": "AT", "direction": "NOBO", "status": "planned"} | fields)


def build_day_log_item(hike_item, **fields):
    defaults = {"hikeId": hike_item["recordId"], "date": "2026-04-01", "miles": 14.2, "notes": "Original"}
    return build_item("dayLog", defaults | fields)


def build_photo_item(**fields):
    return build_item("photo", {"width": 64, "height": 48} | fields)


def build_privacy_item(account, **fields):
    defaults = {"profileVisibility": "public", "locationVisibility": "broad", "sharingEnabled": True}
    return build_item("privacy", defaults | fields, account.id)


def edit_item(item, minutes, op="upsert", **fields):
    """Return the item that a phone holding `item` sends after an edit at `minutes` past `START_TIME`."""
    return item | {
        "op": op,
        "payload": item["payload"] | fields,
        "updatedAt": get_timestamp(minutes),
        "baseUpdatedAt": item["updatedAt"],
    }


def delete_item(item, minutes):
    return edit_item(item, minutes, op="delete")


def push_items(client, *items, since=None):
    response = client.post("/sync/push", json={"since": since, "items": items})
    assert response.status_code == 200, response.text
    return response.json


def push_item(client, item):
    return push_items(client, item)["results"][0]


def pull_page(client, since=None, **query):
    response = client.get("/sync/pull", query_string={"since": since, **query})
    assert response.status_code == 200, response.text
    return response.json


def get_cursor(client):
    return pull_page(client)["cursor"]


def pull_entity(client, entity):
    return [change for change in pull_page(client)["changes"] if change["entity"] == entity]


def pull_record(client, item):
    (change,) = (change for change in pull_entity(client, item["entity"]) if change["recordId"] == item["recordId"])
    return change


def upload_photo(client, photo_id, image, file_name="photo.jpg"):
    return client.put(f"/media/{photo_id}", data={"file": (BytesIO(image), file_name)})
