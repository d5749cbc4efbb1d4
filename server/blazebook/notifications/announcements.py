"""Chooses the recipients of each socket event. Call these functions after the commit."""

from collections.abc import Set
from uuid import UUID

from flask import g, has_request_context
from flask_login import current_user
from sqlalchemy import false, func, select, union_all

from blazebook.accounts.authentication import get_current_auth_session
from blazebook.accounts.models import LocationVisibility, Privacy
from blazebook.extensions import db
from blazebook.notifications.sockets import Topic, send_refetch_event
from blazebook.social.models import Follow
from blazebook.social.relationships import select_followee_ids, select_follower_ids
from blazebook.sync.changes import EntityName
from blazebook.visibility import Access, PrivacySettings, get_unblocked_hiker_access

PROGRESS_ENTITIES = {EntityName.HIKE, EntityName.DAY_LOG, EntityName.MILESTONE, EntityName.PROFILE}


def announce_ping_change(owner_id: UUID, visibilities: Set[LocationVisibility], topic: Topic) -> None:
    """Notify the owner, and the viewers who may see at least one of the stored or deleted pings."""
    if visibilities:
        audience = _get_audience(owner_id, db.session.get_one(Privacy, owner_id))
        viewer_ids = [viewer_id for viewer_id, access in audience.items() if access.ping_visibilities & visibilities]
        send_refetch_event([owner_id, *viewer_ids], owner_id, [topic])


def announce_relationship_change(first_id: UUID, second_id: UUID, *, is_narrowed: bool) -> None:
    topics = [Topic.ACCESS] if is_narrowed else [Topic.HIKERS, Topic.PINGS]
    send_refetch_event([first_id], second_id, topics)
    send_refetch_event([second_id], first_id, topics)


def announce_account_deletion(owner_id: UUID) -> None:
    connected_ids = db.session.scalars(select_follower_ids(owner_id).union(select_followee_ids(owner_id))).all()
    send_refetch_event(connected_ids, owner_id, [Topic.ACCESS])


def store_previous_privacy(_owner_id: UUID, *, previous: PrivacySettings, **_arguments: object) -> None:
    """Keep the settings from before the transaction for `announce_record_changes`, which runs after it."""
    g.setdefault("previous_privacy", previous)


def announce_record_changes(owner_id: UUID, *, entities: Set[EntityName], **_arguments: object) -> None:
    is_from_phone = has_request_context() and current_user.is_authenticated
    writer_auth_session_id = get_current_auth_session().id if is_from_phone else None
    send_refetch_event([owner_id], owner_id, [Topic.SYNC], excluded_auth_session_id=writer_auth_session_id)

    if previous_privacy := g.pop("previous_privacy", None):
        _announce_privacy_change(owner_id, previous_privacy)
    if entities & PROGRESS_ENTITIES:
        audience = _get_audience(owner_id, db.session.get_one(Privacy, owner_id))
        viewer_ids = [viewer_id for viewer_id, access in audience.items() if access.can_view_progress]
        send_refetch_event(viewer_ids, owner_id, [Topic.HIKERS])


def _announce_privacy_change(owner_id: UUID, previous_privacy: PrivacySettings) -> None:
    previous_audience = _get_audience(owner_id, previous_privacy)
    narrowed_ids, widened_ids = [], []
    for viewer_id, access in _get_audience(owner_id, db.session.get_one(Privacy, owner_id)).items():
        previous_access = previous_audience.get(viewer_id, access)
        if not access.includes_access(previous_access):
            narrowed_ids.append(viewer_id)
        elif access != previous_access:
            widened_ids.append(viewer_id)
    send_refetch_event(narrowed_ids, owner_id, [Topic.ACCESS])
    send_refetch_event(widened_ids, owner_id, [Topic.HIKERS, Topic.PINGS])


def _get_audience(owner_id: UUID, privacy: PrivacySettings) -> dict[UUID, Access]:
    """Return the access of each hiker whose map and dashboard list the owner. A block leaves no follow to find."""
    viewers = union_all(
        select(Follow.follower_id.label("id"), false().label("is_marked")).where(Follow.followee_id == owner_id),
        select(Follow.followee_id, Follow.is_tramily).where(Follow.follower_id == owner_id, Follow.is_tramily),
    ).subquery()
    rows = db.session.execute(select(viewers.c.id, func.bool_or(viewers.c.is_marked)).group_by(viewers.c.id))
    return {
        viewer_id: get_unblocked_hiker_access(owner_id, privacy, is_marked_by_owner=is_marked)
        for viewer_id, is_marked in rows
    }
