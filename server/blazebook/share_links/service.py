import secrets
import string
from collections.abc import Sequence
from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from blazebook.accounts.models import Account
from blazebook.clock import get_current_time
from blazebook.errors import ApiError, InvalidFieldsError, NotFoundError
from blazebook.extensions import db
from blazebook.share_links.models import ShareLink
from blazebook.share_links.schemas import ShareLinkRequest

TOKEN_LENGTH = 32
# Messaging apps cut trailing punctuation off a link, so a token has none.
TOKEN_ALPHABET = string.ascii_letters + string.digits
MAX_LINK_COUNT = 100
LAST_OPENED_RESOLUTION = timedelta(minutes=1)


def list_share_links(owner_id: UUID) -> Sequence[ShareLink]:
    statement = select(ShareLink).where(ShareLink.owner_id == owner_id, ShareLink.revoked_at.is_(None))
    return db.session.scalars(statement.order_by(ShareLink.created_at.desc())).all()


def create_share_link(owner: Account, request: ShareLinkRequest) -> ShareLink:
    if len(list_share_links(owner.id)) >= MAX_LINK_COUNT:
        raise ApiError(409, "share_link_limit_reached", f"An account can have at most {MAX_LINK_COUNT} share links.")
    link = ShareLink(owner_id=owner.id, token="".join(secrets.choice(TOKEN_ALPHABET) for _ in range(TOKEN_LENGTH)))
    _save_share_link(link, owner, request)
    return link


def update_share_link(owner: Account, link_id: UUID, request: ShareLinkRequest) -> ShareLink:
    link = _get_own_share_link(owner.id, link_id)
    if link.revoked_at:
        raise NotFoundError("linkId names a revoked share link.")
    _save_share_link(link, owner, request)
    return link


def revoke_share_link(owner_id: UUID, link_id: UUID) -> None:
    link = _get_own_share_link(owner_id, link_id)
    link.revoked_at = link.revoked_at or get_current_time()
    db.session.commit()


def find_share_link(token: str) -> ShareLink | None:
    """Return the link in any state; `visibility.get_share_link_access` decides whether it is active."""
    if not token.isalnum():
        return None
    return db.session.scalar(select(ShareLink).where(ShareLink.token == token))


def record_share_link_open(link: ShareLink) -> None:
    now = get_current_time()
    if link.last_opened_at is None or now - link.last_opened_at >= LAST_OPENED_RESOLUTION:
        link.last_opened_at = now
        db.session.commit()


def _get_own_share_link(owner_id: UUID, link_id: UUID) -> ShareLink:
    link = db.session.get(ShareLink, link_id)
    if link is None or link.owner_id != owner_id:
        raise NotFoundError("linkId does not name one of the caller's share links.")
    return link


def _save_share_link(link: ShareLink, owner: Account, request: ShareLinkRequest) -> None:
    # An unchanged date keeps its instant, even if it has passed or the owner has changed time zone.
    if request.expires_on is None or request.expires_on != link.expires_on:
        _set_expiry(link, request, ZoneInfo(owner.profile.time_zone))
    link.label = request.label
    link.includes_journal = request.includes_journal
    db.session.add(link)
    db.session.commit()


def _set_expiry(link: ShareLink, request: ShareLinkRequest, time_zone: ZoneInfo) -> None:
    expires_on, expires_at = request.expires_on, request.expires_at
    if expires_on:
        expires_at = datetime.combine(expires_on + timedelta(days=1), time.min, time_zone)
    elif expires_at:
        expires_on = (expires_at - timedelta.resolution).astimezone(time_zone).date()
    if expires_at and expires_at <= get_current_time():
        raise InvalidFieldsError({"expiresOn" if request.expires_on else "expiresAt": "must not be in the past"})
    link.expires_on, link.expires_at = expires_on, expires_at
