import pytest
from sqlalchemy import delete, select

from blazebook.accounts.deletion import mark_account_deleted
from blazebook.accounts.models import Account, AccountTombstone
from blazebook.accounts.tasks import erase_deleted_accounts
from blazebook.database import Base
from blazebook.extensions import db
from blazebook.logbook.models import ConflictCopy
from tests import builders
from tests.sharing.builders import build_ping_body


def read_tables():
    return {table.name: db.session.execute(select(table)).all() for table in Base.metadata.sorted_tables}


def list_tables_that_mention(*values):
    return {name for name, rows in read_tables().items() if any(str(value) in str(rows) for value in values)}


def create_rows_in_every_table(client):
    account = builders.create_account("Moss", sharing_enabled=True)
    hike = builders.create_hike(account)
    day_log = builders.create_day_log(hike)
    builders.create_section(hike)
    builders.create_milestone(account, hike_id=hike.id)
    builders.create_record(ConflictCopy, account.id, day_log_id=day_log.id, notes="Copy")
    builders.create_trail_ghost(account)
    builders.create_uploaded_photo(account, day_log_id=day_log.id)

    own_client = builders.create_client(account)
    own_client.post("/pings", json=build_ping_body())
    own_client.post("/share-links", json={"label": "Home"})
    own_client.put(f"/blocks/{builders.create_account().id}")
    own_client.post("/account/export")
    client.put(f"/follows/{account.id}", json={"isTramily": True})
    return account


def test_deletion_leaves_nothing_in_any_table_or_directory(client, settings):
    account = create_rows_in_every_table(client)
    identifiers = (account.id, account.email, "Moss")
    assert list_tables_that_mention(*identifiers) == set(Base.metadata.tables) - {AccountTombstone.__tablename__}

    builders.create_client(account).delete("/account")

    assert list_tables_that_mention(*identifiers) == set()
    assert list(settings.media_directory.iterdir()) == []


def test_deletion_keeps_the_photos_of_other_accounts(client, account):
    photo = builders.create_uploaded_photo(account)

    builders.create_client(builders.create_account()).delete("/account")

    assert client.get(f"/media/{photo.id}").status_code == 200


def test_other_phone_is_told_that_the_account_was_deleted(client, account):
    other_phone = builders.create_client(account)

    client.delete("/account")

    response = other_phone.get("/sync/pull")
    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_account_missing_from_a_restored_backup_is_not_reported_as_deleted(client):
    db.session.execute(delete(Account))

    assert client.get("/sync/pull").json["code"] == "unauthorized"


class TestBeforeErasure:
    @pytest.fixture(autouse=True)
    def marked_account(self, client, account):
        self.credentials = {"email": account.email, "password": builders.PASSWORD}
        self.trail_name = account.profile.trail_name
        mark_account_deleted(account.id)

    def test_token_is_revoked(self, client):
        assert client.get("/sync/pull").json["code"] == "account_deleted"

    def test_sign_in_is_refused(self, anonymous_client):
        assert anonymous_client.post("/auth/signin", json=self.credentials).status_code == 401

    def test_email_and_trail_name_are_available(self, anonymous_client):
        response = anonymous_client.post("/auth/signup", json=self.credentials | {"trailName": self.trail_name})

        assert response.status_code == 201

    def test_sweep_erases_the_account(self):
        erase_deleted_accounts()

        assert db.session.scalars(select(Account)).all() == []
