"""An account has at most one export. A new request replaces it, which ends the previous link."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID

from flask import current_app
from itsdangerous import BadSignature, URLSafeSerializer
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from blazebook.accounts.models import Account
from blazebook.clock import get_current_time
from blazebook.config import get_settings
from blazebook.exports.archive import write_archive
from blazebook.exports.models import DataExport, ExportStatus
from blazebook.extensions import db
from blazebook.media.storage import delete_directory, get_account_directory, open_atomically
from blazebook.sync.changes import lock_account

BUILD_TIMEOUT = timedelta(hours=1)
LINK_LIFETIME = timedelta(hours=24)


def get_archive_path(export: DataExport) -> Path:
    return get_account_directory(export.owner_id) / "exports" / f"{export.id}.zip"


def create_link_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt="data-export")


def get_download_url(export: DataExport) -> str:
    return f"{get_settings().public_url}/downloads/{create_link_serializer().dumps(export.id.hex)}"


def find_account_export(account_id: UUID) -> DataExport | None:
    return db.session.scalar(select(DataExport).where(DataExport.owner_id == account_id))


def find_export_of_live_account(export_id: UUID) -> DataExport | None:
    return db.session.scalar(
        select(DataExport)
        .join(Account, Account.id == DataExport.owner_id)
        .where(DataExport.id == export_id, Account.deleted_at.is_(None))
    )


def find_downloadable_export(token: str) -> DataExport | None:
    try:
        export_id = UUID(create_link_serializer().loads(token))
    except BadSignature:
        return None
    export = find_export_of_live_account(export_id)
    if export is None or export.status != ExportStatus.READY or export.is_expired:
        return None
    return export if get_archive_path(export).is_file() else None


def delete_export(export: DataExport) -> None:
    # The directory may also hold the partial file of a worker that was killed.
    delete_directory(get_archive_path(export).parent)
    db.session.delete(export)
    db.session.flush()


def prepare_export(account_id: UUID) -> DataExport:
    """Return the account's pending export, creating it unless one is already being built."""
    lock_account(account_id)
    export = find_account_export(account_id)
    if export is not None and (export.status != ExportStatus.PENDING or export.is_expired):
        delete_export(export)
        export = None
    if export is None:
        export = DataExport(owner_id=account_id, expires_at=get_current_time() + BUILD_TIMEOUT)
        db.session.add(export)
    db.session.commit()
    return export


def mark_export_failed(export: DataExport) -> None:
    db.session.rollback()
    export.status = ExportStatus.FAILED
    db.session.commit()


def build_export(export_id: UUID) -> None:
    """Each request queues a build, so two builds of one export may run at once."""
    export = find_export_of_live_account(export_id)
    if export is None or export.status != ExportStatus.PENDING:
        return
    path = get_archive_path(export)
    try:
        with open_atomically(path) as file:
            write_archive(db.session.get_one(Account, export.owner_id), file)
    except (OSError, SQLAlchemyError):
        mark_export_failed(export)
        raise

    # The account may have been deleted, or the export replaced, during the build.
    if find_export_of_live_account(export_id) is None:
        path.unlink(missing_ok=True)
        return
    export.status = ExportStatus.READY
    export.size_bytes = path.stat().st_size
    export.expires_at = get_current_time() + LINK_LIFETIME
    db.session.commit()


def delete_expired_exports() -> None:
    for export in db.session.scalars(select(DataExport).where(DataExport.expires_at <= get_current_time())).all():
        delete_export(export)
    db.session.commit()
