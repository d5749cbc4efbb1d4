"""The sender of each signal is the account's id."""

from blinker import Namespace

_signals = Namespace()

# Sent after the commit, with `auth_session_ids: list[UUID]`, on sign-out, password change and account deletion.
auth_sessions_revoked = _signals.signal("auth-sessions-revoked")

# Sent after `Account.deleted_at` is committed and before the account's rows are erased.
account_deleted = _signals.signal("account-deleted")
