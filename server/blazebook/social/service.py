"""Writes follows and blocks."""

from uuid import UUID

from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from blazebook.accounts.models import Account
from blazebook.errors import ApiError, InvalidFieldsError
from blazebook.extensions import db
from blazebook.notifications.announcements import announce_relationship_change
from blazebook.notifications.push import enqueue_follow_message
from blazebook.social.hikers import get_visible_hiker
from blazebook.social.models import Block, Follow
from blazebook.social.relationships import Relationship

# Keeps every followed hiker's latest ping within one map response.
MAX_FOLLOW_COUNT = 900


def follow_hiker(follower_id: UUID, followee_id: UUID, *, is_tramily: bool) -> Relationship:
    _lock_accounts(follower_id, followee_id)
    previous = get_visible_hiker(follower_id, followee_id).relationship
    if previous.is_blocked:
        raise ApiError(409, "hiker_blocked", f"userId ({followee_id}) must be unblocked before it is followed.")
    if not previous.is_following and _count_follows(follower_id) >= MAX_FOLLOW_COUNT:
        raise ApiError(409, "follow_limit_reached", f"An account can follow at most {MAX_FOLLOW_COUNT} hikers.")
    db.session.merge(Follow(follower_id=follower_id, followee_id=followee_id, is_tramily=is_tramily))
    db.session.commit()

    current = previous._replace(is_following=True, is_tramily=is_tramily)
    if current != previous:
        is_unmarked = previous.is_tramily and not is_tramily
        announce_relationship_change(follower_id, followee_id, is_narrowed=is_unmarked)
        if not is_unmarked:
            enqueue_follow_message(follower_id, followee_id)
    return current


def unfollow_hiker(follower_id: UUID, followee_id: UUID) -> None:
    _lock_accounts(follower_id, followee_id)
    _commit_follow_removal(follower_id, followee_id, [(follower_id, followee_id)])


def block_hiker(blocker_id: UUID, blocked_id: UUID) -> None:
    """Blocking an unknown account succeeds too, so the response does not reveal who blocked the caller."""
    if blocked_id in _lock_accounts(blocker_id, blocked_id):
        db.session.execute(insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing())
    _commit_follow_removal(blocker_id, blocked_id, [(blocker_id, blocked_id), (blocked_id, blocker_id)])


def unblock_hiker(blocker_id: UUID, blocked_id: UUID) -> None:
    db.session.execute(delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id))
    db.session.commit()


def _lock_accounts(caller_id: UUID, other_id: UUID) -> list[UUID]:
    """Serialize the pair's follows and blocks, and return the ids that exist. The order prevents a deadlock."""
    if caller_id == other_id:
        raise InvalidFieldsError({"userId": "must differ from the caller's id"})
    statement = select(Account.id).where(Account.id.in_([caller_id, other_id])).order_by(Account.id)
    return list(db.session.scalars(statement.with_for_update(key_share=True)))


def _count_follows(follower_id: UUID) -> int:
    return db.session.scalars(select(func.count()).where(Follow.follower_id == follower_id)).one()


def _commit_follow_removal(caller_id: UUID, other_id: UUID, follow_keys: list[tuple[UUID, UUID]]) -> None:
    statement = delete(Follow).where(tuple_(Follow.follower_id, Follow.followee_id).in_(follow_keys))
    removed_rows = db.session.execute(statement.returning(Follow.follower_id)).all()
    db.session.commit()
    if removed_rows:
        announce_relationship_change(caller_id, other_id, is_narrowed=True)
