from uuid import UUID

from sqlalchemy import delete, select

from blazebook.accounts.authentication import TOKEN_LIFETIME, hash_account_id
from blazebook.accounts.models import Account, AccountTombstone, AuthSession
from blazebook.accounts.service import revoke_auth_sessions
from blazebook.accounts.signals import account_deleted
from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.media.storage import delete_directory, get_account_directory
from blazebook.sync.changes import lock_account


def mark_account_deleted(account_id: UUID) -> None:
    account = lock_account(account_id)
    account.deleted_at = get_current_time()
    # Release the email and the trail name, so that the hiker can sign up again before the erasure has run.
    account.email = account.profile.trail_name_key = str(account_id)
    db.session.add(AccountTombstone(account_id_digest=hash_account_id(account_id)))
    revoke_auth_sessions(account_id)
    account_deleted.send(account_id)


def erase_marked_accounts() -> None:
    for account_id in db.session.scalars(select(Account.id).where(Account.deleted_at.is_not(None))).all():
        # Files first: after a failure, the remaining row makes the next sweep try again.
        delete_directory(get_account_directory(account_id))
        db.session.execute(delete(Account).where(Account.id == account_id))
        db.session.commit()


def delete_expired_token_rows() -> None:
    """Delete the auth sessions and tombstones that no unexpired token can name."""
    cutoff = get_current_time() - TOKEN_LIFETIME
    db.session.execute(delete(AuthSession).where(AuthSession.renewed_at < cutoff))
    db.session.execute(delete(AccountTombstone).where(AccountTombstone.created_at < cutoff))
    db.session.commit()
