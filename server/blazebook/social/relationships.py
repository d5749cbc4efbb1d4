"""Reads the facts from which `visibility` decides. Nothing here is filtered by visibility."""

from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BindParameter, CompoundSelect, Select, Uuid, bindparam, select, union

from blazebook.accounts.models import Account, LocationVisibility, Privacy, Profile, ProfileVisibility
from blazebook.extensions import db
from blazebook.logbook.models import Photo
from blazebook.social.models import Block, Follow


class HikerGroup(StrEnum):
    FOLLOWING = "following"
    TRAMILY = "tramily"


class Relationship(NamedTuple):
    """One hiker as related to the viewer, who is "me" in the field names."""

    user_id: UUID
    trail_name: str
    avatar_photo_id: UUID | None
    time_zone: str
    profile_visibility: ProfileVisibility
    location_visibility: LocationVisibility
    sharing_enabled: bool
    is_me: bool
    is_following: bool
    is_tramily: bool
    follows_me: bool
    marked_me_tramily: bool
    is_blocked: bool
    has_blocked_me: bool


def select_followee_ids(account_id: UUID | BindParameter[UUID]) -> Select[UUID]:
    return select(Follow.followee_id).where(Follow.follower_id == account_id)


def select_follower_ids(account_id: UUID | BindParameter[UUID]) -> Select[UUID]:
    return select(Follow.follower_id).where(Follow.followee_id == account_id)


_viewer_id = bindparam("viewer_id", type_=Uuid[UUID]())

# Built once, since building it takes longer than running it. The columns are the fields of `Relationship`.
_RELATIONSHIP_STATEMENT = (
    select(
        Profile.id,
        Profile.trail_name,
        select(Photo.id)
        .where(Photo.id == Profile.avatar_photo_id, Photo.owner_id == Profile.id)
        .where(Photo.remote_key.is_not(None), Photo.deleted_at.is_(None))
        .scalar_subquery(),
        Profile.time_zone,
        Privacy.profile_visibility,
        Privacy.location_visibility,
        Privacy.sharing_enabled,
        Profile.id == _viewer_id,
        Profile.id.in_(select_followee_ids(_viewer_id)),
        Profile.id.in_(select_followee_ids(_viewer_id).where(Follow.is_tramily)),
        Profile.id.in_(select_follower_ids(_viewer_id)),
        Profile.id.in_(select_follower_ids(_viewer_id).where(Follow.is_tramily)),
        Profile.id.in_(select(Block.blocked_id).where(Block.blocker_id == _viewer_id)),
        Profile.id.in_(select(Block.blocker_id).where(Block.blocked_id == _viewer_id)),
    )
    .join(Privacy, Privacy.id == Profile.id)
    .where(Profile.id.not_in(select(Account.id).where(Account.deleted_at.is_not(None))))
    .order_by(Profile.trail_name_search_key)
)

AccountIds = list[UUID] | Select[UUID] | CompoundSelect[UUID]


def list_relationships(viewer_id: UUID, account_ids: AccountIds) -> list[Relationship]:
    """Return the undeleted accounts among `account_ids`, ordered by trail name, with one SQL statement."""
    rows = db.session.execute(_RELATIONSHIP_STATEMENT.where(Profile.id.in_(account_ids)), {"viewer_id": viewer_id})
    return [Relationship._make(row) for row in rows.all()]


def find_relationship(viewer_id: UUID, account_id: UUID) -> Relationship | None:
    return next(iter(list_relationships(viewer_id, [account_id])), None)


def select_group_member_ids(viewer_id: UUID, group: HikerGroup) -> CompoundSelect[UUID]:
    """Both groups include the viewer and the hikers who marked the viewer as tramily."""
    followee_ids = select_followee_ids(viewer_id)
    return union(
        followee_ids.where(Follow.is_tramily) if group is HikerGroup.TRAMILY else followee_ids,
        select_follower_ids(viewer_id).where(Follow.is_tramily),
        select(Account.id).where(Account.id == viewer_id),
    )
