"""The sender is the account's id."""

from blinker import Namespace

_signals = Namespace()

# Sent after `Account.deleted_at` is committed and before the account's rows are erased.
account_deleted = _signals.signal("account-deleted")
