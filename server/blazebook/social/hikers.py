"""Lists hikers together with the viewer's access to each."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from blazebook.accounts.models import Profile
from blazebook.accounts.trail_names import get_trail_name_search_key
from blazebook.errors import NotFoundError
from blazebook.social.relationships import AccountIds, Relationship, list_relationships
from blazebook.visibility import Access, get_relationship_access

MAX_SEARCH_RESULT_COUNT = 30
# A trigram index serves a shorter pattern only as a prefix.
MIN_SUBSTRING_LENGTH = 3


class VisibleHiker(NamedTuple):
    relationship: Relationship
    access: Access


def list_visible_hikers(viewer_id: UUID, account_ids: AccountIds) -> list[VisibleHiker]:
    relationships = list_relationships(viewer_id, account_ids)
    hikers = (VisibleHiker(relationship, get_relationship_access(relationship)) for relationship in relationships)
    return [hiker for hiker in hikers if hiker.access.can_view_identity]


def get_visible_hiker(viewer_id: UUID, account_id: UUID) -> VisibleHiker:
    """Raise the same 404 for an unknown account, a deleted one and one that blocked the viewer."""
    hikers = list_visible_hikers(viewer_id, [account_id])
    if not hikers:
        raise NotFoundError("userId does not name a hiker.")
    return hikers[0]


def search_visible_hikers(viewer_id: UUID, query: str) -> list[VisibleHiker]:
    """Match trail names ignoring case and accents. Names that start with `query` come first."""
    search_key = get_trail_name_search_key(query)
    if not search_key:
        return []
    column = Profile.trail_name_search_key
    is_prefix = column.startswith(search_key, autoescape=True)
    is_match = is_prefix if len(search_key) < MIN_SUBSTRING_LENGTH else column.contains(search_key, autoescape=True)
    matching_ids = (
        select(Profile.id)
        .where(is_match, Profile.id != viewer_id)
        .order_by(is_prefix.desc(), func.length(column), column)
        .limit(MAX_SEARCH_RESULT_COUNT)
        .correlate(None)
    )
    hikers = [hiker for hiker in list_visible_hikers(viewer_id, matching_ids) if not hiker.relationship.is_blocked]
    return sorted(
        hikers, key=lambda hiker: not get_trail_name_search_key(hiker.relationship.trail_name).startswith(search_key)
    )
