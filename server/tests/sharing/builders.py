"""Builders of follows, pings and share links, and the requests that several test files repeat."""

from datetime import timedelta
from uuid import uuid4

from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.locations.models import LocationPing
from blazebook.share_links.models import ShareLink
from blazebook.social.models import Follow
from tests.builders import create_account, create_client
from tests.sync_client import build_hike_item, build_item, push_item

PUBLIC = {"profile_visibility": "public", "location_visibility": "broad", "sharing_enabled": True}
PRIVATE = {"profile_visibility": "private", "location_visibility": "tramily", "sharing_enabled": True}


def commit_rows(*rows):
    db.session.add_all(rows)
    db.session.commit()
    db.session.expire_all()


def create_follow(follower, followee, is_tramily=False):
    commit_rows(Follow(follower_id=follower.id, followee_id=followee.id, is_tramily=is_tramily))


def create_followed_hiker(follower, trail_name=None, is_tramily=False, **columns):
    """Create a public hiker who shares with everyone."""
    hiker = create_account(trail_name, **PUBLIC | columns)
    create_follow(follower, hiker, is_tramily)
    return hiker


def build_ping(account, age=timedelta(hours=1), **columns):
    defaults = {"lat": 36.636, "lng": -81.79, "accuracy_m": 8, "visibility": "broad"}
    return LocationPing(user_id=account.id, recorded_at=get_current_time() - age, **defaults | columns)


def create_ping(account, age=timedelta(hours=1), **columns):
    ping = build_ping(account, age, **columns)
    commit_rows(ping)
    return ping


def create_share_link(account, **columns):
    link = ShareLink(owner_id=account.id, token=uuid4().hex, label="Mom", **columns)
    commit_rows(link)
    return link


def build_ping_body(**fields):
    recorded_at = get_current_time().isoformat()
    return {"lat": 36.636, "lng": -81.79, "accuracyM": 8, "recordedAt": recorded_at, "visibility": "broad"} | fields


def list_pings(client, **query):
    return client.get("/pings", query_string=query).json["pings"]


def list_trail_names(client, path, **query):
    return [hiker["trailName"] for hiker in client.get(path, query_string=query).json["hikers"]]


def push_edit(client, item):
    """Push `item` with a timestamp that beats the stored row."""
    updated_at = (get_current_time() + timedelta(seconds=1)).isoformat(timespec="milliseconds")
    assert push_item(client, item | {"updatedAt": updated_at})["status"] == "applied"


def push_privacy(account, **fields):
    """Change privacy settings as the account's phone does."""
    privacy = account.privacy
    payload = {
        "profileVisibility": privacy.profile_visibility,
        "locationVisibility": privacy.location_visibility,
        "sharingEnabled": privacy.sharing_enabled,
    }
    item = build_item("privacy", payload | fields, account.id)
    push_edit(create_client(account), item | {"baseUpdatedAt": privacy.updated_at.isoformat()})


def push_hike(client, hike_id=None, status="active"):
    item = build_hike_item(name="Georgia to Maine", status=status)
    push_edit(client, item | {"recordId": str(hike_id or uuid4())})
