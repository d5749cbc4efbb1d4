"""The sender of each signal is the account's id."""

from blinker import Namespace

_signals = Namespace()

# Sent after the commit, with `entities: frozenset[EntityName]` and `completed_hike_ids: tuple[UUID, ...]`.
records_committed = _signals.signal("records-committed")

# Sent inside the transaction, while the account row is locked, with `previous: PrivacyPayload` and
# `current: PrivacyPayload`. Receivers must not commit.
privacy_changed = _signals.signal("privacy-changed")
