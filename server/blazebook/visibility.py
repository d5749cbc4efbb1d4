"""Decides who may see what. Every other module asks for an `Access` and applies it."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Protocol
from uuid import UUID

from blazebook.accounts.models import Account, LocationVisibility, Profile, ProfileVisibility
from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.logbook.models import DayLog, Hike, Photo
from blazebook.share_links.models import ShareLink
from blazebook.social.relationships import Relationship, find_relationship

RECENT_PERIOD = timedelta(days=7)
ALL_PINGS = frozenset(LocationVisibility)
BROAD_PINGS = frozenset({LocationVisibility.BROAD})
NO_PINGS: frozenset[LocationVisibility] = frozenset()


class PrivacySettings(Protocol):
    @property
    def profile_visibility(self) -> ProfileVisibility: ...
    @property
    def location_visibility(self) -> LocationVisibility: ...
    @property
    def sharing_enabled(self) -> bool: ...


@dataclass(frozen=True)
class Access:
    """What one viewer may see of one owner. The defaults deny everything."""

    owner_id: UUID
    is_owner: bool = False
    # Trail name and avatar.
    can_view_identity: bool = False
    # Bio, status message, resume, hike progress and today's miles.
    can_view_progress: bool = False
    # Notes, camp names and day log photos.
    can_view_journal: bool = False
    ping_visibilities: frozenset[LocationVisibility] = NO_PINGS
    # When set, earlier pings are hidden, except the owner's latest.
    pings_since: datetime | None = None

    @property
    def can_view_pings(self) -> bool:
        return bool(self.ping_visibilities)

    def can_view_mile_markers(self, log_date: date) -> bool:
        """A mile marker is a location, so it follows the pings."""
        return self.can_view_pings and (self.pings_since is None or log_date > self.pings_since.date())

    def includes_access(self, other: "Access") -> bool:
        """Return whether this access shows all the progress and pings that `other` shows."""
        return self.can_view_progress >= other.can_view_progress and self.ping_visibilities >= other.ping_visibilities


def allows_broad_pings(privacy: PrivacySettings) -> bool:
    is_public = privacy.profile_visibility == ProfileVisibility.PUBLIC
    return is_public and privacy.location_visibility == LocationVisibility.BROAD


def get_stored_ping_visibility(requested: LocationVisibility, privacy: PrivacySettings) -> LocationVisibility:
    return requested if allows_broad_pings(privacy) else LocationVisibility.TRAMILY


def get_unblocked_hiker_access(owner_id: UUID, privacy: PrivacySettings, *, is_marked_by_owner: bool) -> Access:
    """Return the access of a signed-in hiker other than the owner, given that neither has blocked the other."""
    if not privacy.sharing_enabled:
        ping_visibilities = NO_PINGS
    elif is_marked_by_owner:
        ping_visibilities = ALL_PINGS
    else:
        ping_visibilities = BROAD_PINGS if allows_broad_pings(privacy) else NO_PINGS
    return Access(
        owner_id,
        can_view_identity=True,
        can_view_progress=is_marked_by_owner or privacy.profile_visibility == ProfileVisibility.PUBLIC,
        ping_visibilities=ping_visibilities,
    )


def get_relationship_access(relationship: Relationship) -> Access:
    owner_id = relationship.user_id
    if relationship.is_me:
        return Access(
            owner_id,
            is_owner=True,
            can_view_identity=True,
            can_view_progress=True,
            can_view_journal=True,
            ping_visibilities=ALL_PINGS,
        )
    if relationship.has_blocked_me:
        return Access(owner_id)
    if relationship.is_blocked:
        # The blocker keeps the name, in order to unblock.
        return Access(owner_id, can_view_identity=True)
    return get_unblocked_hiker_access(owner_id, relationship, is_marked_by_owner=relationship.marked_me_tramily)


def get_hiker_access(viewer_id: UUID, owner_id: UUID) -> Access:
    relationship = find_relationship(viewer_id, owner_id)
    return get_relationship_access(relationship) if relationship else Access(owner_id)


def get_public_access(owner: Account) -> Access:
    if owner.deleted_at or owner.privacy.profile_visibility != ProfileVisibility.PUBLIC:
        return Access(owner.id)
    return get_unblocked_hiker_access(owner.id, owner.privacy, is_marked_by_owner=False)


def get_share_link_access(link: ShareLink) -> Access:
    if link.revoked_at or link.is_expired or link.owner.deleted_at:
        return Access(link.owner_id)
    return Access(
        link.owner_id,
        can_view_identity=True,
        can_view_progress=True,
        can_view_journal=link.includes_journal,
        ping_visibilities=ALL_PINGS if link.owner.privacy.sharing_enabled else NO_PINGS,
        pings_since=get_current_time() - RECENT_PERIOD,
    )


def can_view_photo(access: Access, photo: Photo) -> bool:
    """A photo is as visible as the record that holds it. Deleted records and Trail Ghosts are the owner's alone."""
    if photo.owner_id != access.owner_id:
        return False
    if access.is_owner:
        return True
    if photo.deleted_at or photo.ghost_id:
        return False
    if photo.day_log_id is None:
        return access.can_view_identity and db.session.get_one(Profile, photo.owner_id).avatar_photo_id == photo.id
    if not access.can_view_journal:
        return False
    day_log = db.session.get_one(DayLog, photo.day_log_id)
    return day_log.deleted_at is None and db.session.get_one(Hike, day_log.hike_id).deleted_at is None
