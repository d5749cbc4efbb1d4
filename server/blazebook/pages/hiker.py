"""What every page shows of a hiker: identity and last contact."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from blazebook.accounts.models import Account, Profile
from blazebook.accounts.trail_names import get_trail_name_key
from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.logbook.models import Photo
from blazebook.pages.avatars import get_avatar_color_index, get_initials
from blazebook.pages.formatting import Formatter
from blazebook.visibility import Access, can_view_photo


@dataclass(frozen=True)
class Hiker:
    trail_name: str
    initials: str
    avatar_color_index: int
    avatar_photo_id: UUID | None
    bio: str | None
    status_message: str | None
    last_heard_at: datetime | None
    format: Formatter


def find_account_by_trail_name(trail_name: str) -> Account | None:
    # PostgreSQL rejects NUL in text, and no stored name has one.
    if "\0" in trail_name:
        return None
    statement = select(Account).join(Account.profile).options(contains_eager(Account.profile))
    return db.session.scalar(statement.where(Profile.trail_name_key == get_trail_name_key(trail_name)))


def find_visible_photo(photo_id: UUID | None, access: Access) -> Photo | None:
    """Return the photo if it is uploaded and `access` allows it."""
    photo = db.session.get(Photo, photo_id) if photo_id else None
    return photo if photo and photo.remote_key and can_view_photo(access, photo) else None


def build_hiker(account: Account, access: Access) -> Hiker:
    profile = account.profile
    avatar = find_visible_photo(profile.avatar_photo_id, access)
    return Hiker(
        trail_name=profile.trail_name,
        initials=get_initials(profile.trail_name),
        avatar_color_index=get_avatar_color_index(profile.trail_name),
        avatar_photo_id=avatar.id if avatar else None,
        bio=profile.bio,
        status_message=profile.status_message,
        last_heard_at=account.last_heard_at,
        format=Formatter(profile.distance_unit, get_current_time().astimezone(ZoneInfo(profile.time_zone))),
    )
