import errno
import json
import os
from datetime import date, timedelta
from decimal import Decimal
from io import BytesIO
from urllib.parse import urlsplit
from zipfile import ZipFile

import pytest

from blazebook.accounts.deletion import mark_account_deleted
from blazebook.exports import service
from blazebook.exports.tasks import expire_data_exports
from tests.builders import create_account, create_day_log, create_hike, create_uploaded_photo
from tests.sharing.builders import create_ping


def request_export(client):
    client.post("/account/export")
    return urlsplit(client.get("/account/export").json["url"]).path


def download_archive(client):
    return ZipFile(BytesIO(client.application.test_client().get(request_export(client)).data))


def read_records(client):
    return json.loads(download_archive(client).read("records.json"))


def test_status_is_none_before_a_request(client):
    assert client.get("/account/export").json["status"] == "none"


def test_archive_holds_the_records_a_csv_per_hike_and_the_photos(client, account):
    day_log = create_day_log(create_hike(account, name="../AT 2026", start_date=date(2026, 4, 1)))
    create_hike(account, name="熊野古道")
    photo = create_uploaded_photo(account, day_log_id=day_log.id)

    assert download_archive(client).namelist() == [
        "records.json",
        "hikes/01-AT_2026.csv",
        "hikes/02-hike.csv",
        f"photos/2026-04-01/{photo.id}.jpg",
    ]


def test_records_hold_the_values_of_a_day_log(client, account):
    create_day_log(create_hike(account), miles=Decimal("14.2"), notes="Rain 🌧")

    (day_log,) = read_records(client)["dayLog"]

    assert (day_log["date"], day_log["miles"], day_log["notes"]) == ("2026-04-01", 14.2, "Rain 🌧")


def test_records_hold_followed_hikers(client):
    client.put(f"/follows/{create_account('Juniper').id}", json={"isTramily": True})

    assert [(follow["trailName"], follow["isTramily"]) for follow in read_records(client)["follow"]] == [
        ("Juniper", True)
    ]


def test_records_hold_pings(client, account):
    create_ping(account, lat=35, lng=-83)

    assert [(ping["lat"], ping["lng"]) for ping in read_records(client)["locationPing"]] == [(35, -83)]


def test_records_hold_no_secret(client, account):
    link_token = client.post("/share-links", json={"label": "Home"}).json["token"]

    text = json.dumps(read_records(client))

    assert link_token not in text
    assert account.password_hash not in text


def test_archive_holds_nothing_of_another_account(client):
    other_account = create_account()
    create_uploaded_photo(other_account, day_log_id=create_day_log(create_hike(other_account)).id)

    assert download_archive(client).namelist() == ["records.json"]
    assert read_records(client)["dayLog"] == []


def test_link_expires_after_a_day(clock, client, anonymous_client):
    path = request_export(client)

    clock.shift(timedelta(hours=24))

    assert anonymous_client.get(path).status_code == 410


def test_sweep_removes_an_expired_archive(clock, client, settings):
    request_export(client)
    clock.shift(timedelta(hours=24))

    expire_data_exports()

    assert list(settings.media_directory.rglob("*.zip")) == []


def test_new_export_ends_the_previous_link(client, anonymous_client):
    path = request_export(client)

    request_export(client)

    assert anonymous_client.get(path).status_code == 410


def test_altered_link_is_refused(client, anonymous_client):
    assert anonymous_client.get(f"{request_export(client)}AAAA").status_code == 410


def test_link_stops_when_the_account_is_deleted(client, anonymous_client, account):
    path = request_export(client)

    mark_account_deleted(account.id)

    assert anonymous_client.get(path).status_code == 410


def test_request_during_a_build_keeps_that_build(account):
    assert service.prepare_export(account.id).id == service.prepare_export(account.id).id


def test_duplicate_build_that_finishes_later_keeps_the_archive(client, anonymous_client, account, monkeypatch):
    export_id = service.prepare_export(account.id).id

    def finish_other_build_first(*arguments):
        monkeypatch.undo()
        service.build_export(export_id)
        service.write_archive(*arguments)

    monkeypatch.setattr(service, "write_archive", finish_other_build_first)

    service.build_export(export_id)

    assert anonymous_client.get(urlsplit(client.get("/account/export").json["url"]).path).status_code == 200


def test_build_on_a_full_disk_is_reported_as_failed(client, account, monkeypatch):
    def raise_no_space(_account, _file):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(service, "write_archive", raise_no_space)

    with pytest.raises(OSError, match="No space"):
        service.build_export(service.prepare_export(account.id).id)

    assert client.get("/account/export").json["status"] == "failed"
