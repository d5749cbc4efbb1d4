from collections.abc import Iterator
from typing import BinaryIO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic_core import to_json
from sqlalchemy import select
from werkzeug.utils import secure_filename

from blazebook.accounts.models import Account
from blazebook.exports.hike_csv import encode_hike_csv
from blazebook.exports.records import collect_records
from blazebook.extensions import db
from blazebook.logbook.models import DayLog, Hike, Photo
from blazebook.media.storage import PhotoSize, get_photo_path


def generate_hike_files(account_id: UUID) -> Iterator[tuple[str, bytes]]:
    hikes = db.session.scalars(
        select(Hike).where(Hike.owner_id == account_id, Hike.deleted_at.is_(None)).order_by(Hike.start_date, Hike.id)
    )
    for number, hike in enumerate(hikes.all(), start=1):
        day_logs = db.session.scalars(
            select(DayLog)
            .where(DayLog.hike_id == hike.id, DayLog.deleted_at.is_(None))
            .order_by(DayLog.date, DayLog.updated_at)
        )
        # The number keeps hikes of the same name apart.
        yield f"hikes/{number:02}-{secure_filename(hike.name) or 'hike'}.csv", encode_hike_csv(day_logs)


def add_photos(archive: ZipFile, account_id: UUID) -> None:
    rows = db.session.execute(
        select(Photo.id, DayLog.date)
        .outerjoin(DayLog, DayLog.id == Photo.day_log_id)
        .where(Photo.owner_id == account_id, Photo.remote_key.is_not(None))
    )
    for photo_id, date in rows.all():
        path = get_photo_path(account_id, photo_id, PhotoSize.FULL)
        if path.is_file():
            archive.write(path, f"photos/{date or 'other'}/{path.name}", compress_type=ZIP_STORED)


def write_archive(account: Account, file: BinaryIO) -> None:
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("records.json", to_json(collect_records(account), indent=2))
        for name, content in generate_hike_files(account.id):
            archive.writestr(name, content)
        add_photos(archive, account.id)
