from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, update
from sqlalchemy.dialects.postgresql import insert

from blazebook.accounts.models import LocationVisibility
from blazebook.clock import get_current_time
from blazebook.errors import ApiError
from blazebook.extensions import db
from blazebook.locations.models import LocationPing
from blazebook.locations.queries import list_thinned_pings
from blazebook.locations.schemas import MapHiker, PingList, PingRequest
from blazebook.notifications.announcements import announce_ping_change
from blazebook.notifications.sockets import Topic
from blazebook.social.activity import get_today_miles
from blazebook.social.hikers import list_visible_hikers
from blazebook.social.relationships import HikerGroup, select_group_member_ids
from blazebook.sync.changes import lock_account
from blazebook.visibility import PrivacySettings, allows_broad_pings, get_stored_ping_visibility

# About 11 cm, well below the accuracy of GPS. Further digits only make responses larger.
COORDINATE_DECIMAL_PLACES = 6


def store_pings(account_id: UUID, pings: Sequence[PingRequest]) -> None:
    # The lock orders this write against a privacy change, so that no broad ping escapes `narrow_stored_pings`.
    account = lock_account(account_id)
    if not account.privacy.sharing_enabled:
        raise ApiError(409, "sharing_disabled", "Pings are refused while sharingEnabled is false.")
    now = get_current_time()
    # A clock that runs ahead would give several pings the time `now`; only the newest of those is kept.
    pings_by_time = {min(ping.recorded_at, now): ping for ping in sorted(pings, key=lambda ping: ping.recorded_at)}
    rows = [
        {
            "id": ping.id,
            "user_id": account_id,
            "lat": round(ping.lat, COORDINATE_DECIMAL_PLACES),
            "lng": round(ping.lng, COORDINATE_DECIMAL_PLACES),
            "accuracy_m": round(ping.accuracy_m, 1),
            "recorded_at": recorded_at,
            "visibility": get_stored_ping_visibility(ping.visibility, account.privacy),
        }
        for recorded_at, ping in pings_by_time.items()
    ]
    statement = insert(LocationPing).on_conflict_do_nothing().returning(LocationPing.visibility)
    stored_visibilities = set(db.session.scalars(statement, rows))
    account.last_heard_at = now
    db.session.commit()
    announce_ping_change(account_id, stored_visibilities, Topic.PINGS)


def delete_pings(account_id: UUID, *conditions: ColumnElement[bool]) -> None:
    statement = delete(LocationPing).where(LocationPing.user_id == account_id, *conditions)
    deleted_visibilities = set(db.session.scalars(statement.returning(LocationPing.visibility)))
    db.session.commit()
    announce_ping_change(account_id, deleted_visibilities, Topic.ACCESS)


def narrow_stored_pings(account_id: UUID, *, current: PrivacySettings, **_arguments: object) -> None:
    """Rewrite broad pings once `current` forbids them, so that widening the settings never reveals the past."""
    if not allows_broad_pings(current):
        db.session.execute(
            update(LocationPing)
            .where(LocationPing.user_id == account_id, LocationPing.visibility == LocationVisibility.BROAD)
            .values(visibility=LocationVisibility.TRAMILY)
        )


def build_ping_list(viewer_id: UUID, group: HikerGroup, since: datetime | None) -> PingList:
    members = list_visible_hikers(viewer_id, select_group_member_ids(viewer_id, group))
    pings = list_thinned_pings([hiker.access for hiker in members], since)
    located_ids = {ping.user_id for ping in pings if ping.is_latest}
    hikers = [hiker for hiker in members if hiker.access.owner_id in located_ids]
    today_miles = get_today_miles(hikers)
    return PingList(
        pings=pings,
        hikers=[
            MapHiker(**relationship._asdict(), today_miles=today_miles.get(relationship.user_id))
            for relationship, _access in hikers
        ],
    )
