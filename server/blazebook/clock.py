from datetime import UTC, datetime

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def get_current_time() -> datetime:
    return datetime.now(UTC)
