"""The set-up of the visibility test: an owner, one viewer, and one marked piece of the owner's data."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from typing import Any

from flask import current_app

from blazebook.clock import get_current_time
from blazebook.extensions import db
from tests import builders
from tests.sharing.builders import create_follow, create_ping, create_share_link

TRAIL_NAME = "Zephyrine"
LATITUDE = 36.12345


@dataclass
class Scenario:
    owner: Any
    client: Any
    viewer: Any = None
    link: Any = None


def create_scenario(viewer_kind, privacy):
    owner = builders.create_account(TRAIL_NAME, **privacy)
    if viewer_kind == "owner":
        return Scenario(owner, builders.create_client(owner), viewer=owner)
    if viewer_kind == "anonymous":
        return Scenario(owner, current_app.test_client())
    if viewer_kind.endswith("link"):
        return Scenario(owner, current_app.test_client(), link=_create_link(viewer_kind, owner))

    viewer = builders.create_account()
    if viewer_kind in ("tramily", "blocked"):
        create_follow(owner, viewer, is_tramily=True)
        create_follow(viewer, owner)
    if viewer_kind == "follower":
        # Neither the viewer's own mark nor the owner's plain follow may grant anything.
        create_follow(viewer, owner, is_tramily=True)
        create_follow(owner, viewer)
    if viewer_kind == "blocked":
        builders.create_client(owner).put(f"/blocks/{viewer.id}")
    return Scenario(owner, builders.create_client(viewer), viewer=viewer)


def _create_link(viewer_kind, owner):
    columns = {
        "link": {},
        "journal link": {"includes_journal": True},
        "revoked link": {"includes_journal": True, "revoked_at": get_current_time()},
        "expired link": {"includes_journal": True, "expires_at": get_current_time()},
    }
    return create_share_link(owner, **columns[viewer_kind])


def _create_today_log(owner, **columns):
    return builders.create_day_log(builders.create_hike(owner), date=get_current_time().date(), **columns)


# Each function below adds one piece of data and returns the text that reveals it in a response.


def add_trail_name(owner):
    create_ping(owner)
    return TRAIL_NAME


def add_email(owner):
    create_ping(owner)
    return owner.email


def add_bio(owner):
    owner.profile.bio = "Marked bio"
    return owner.profile.bio


def add_status_message(owner):
    owner.profile.status_message = "Marked status"
    return owner.profile.status_message


def add_hike(owner):
    hike = builders.create_hike(owner, name="Marked hike", trail_name="Marked hike")
    builders.create_day_log(hike, date=get_current_time().date())
    return hike.name


def add_today_miles(owner):
    create_ping(owner, age=timedelta(0))
    _create_today_log(owner, miles=Decimal("57.3"))
    return "57.3"


def add_tramily_ping(owner):
    create_ping(owner, lat=LATITUDE, visibility="tramily")
    return str(LATITUDE)


def add_broad_ping(owner):
    create_ping(owner, lat=LATITUDE, visibility="broad")
    return str(LATITUDE)


def add_mile_markers(owner):
    _create_today_log(owner, start_mile=Decimal("863.1"), end_mile=Decimal("877.3"))
    return "877.3"


def add_notes(owner):
    return _create_today_log(owner, notes="Marked notes").notes


def add_camp_name(owner):
    return _create_today_log(owner, camp_name="Marked camp").camp_name


def add_trail_ghost(owner):
    return builders.create_trail_ghost(owner, name="Marked ghost").name


def add_avatar(owner):
    photo_id = builders.create_uploaded_photo(owner).id
    owner.profile.avatar_photo_id = photo_id
    db.session.commit()
    return str(photo_id)


def add_day_log_photo(owner):
    return str(builders.create_uploaded_photo(owner, day_log_id=_create_today_log(owner).id).id)


def add_ghost_photo(owner):
    return str(builders.create_uploaded_photo(owner, ghost_id=builders.create_trail_ghost(owner).id).id)
