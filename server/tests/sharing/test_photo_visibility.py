import pytest

from blazebook.clock import get_current_time
from blazebook.visibility import can_view_photo, get_share_link_access
from tests.builders import create_account, create_day_log, create_hike, create_photo, create_uploaded_photo
from tests.sharing.builders import create_share_link


@pytest.mark.parametrize("deleted_record", ["hike", "day_log", "photo"])
def test_journal_link_hides_a_photo_under_a_deleted_record(account, deleted_record):
    hike = create_hike(account)
    day_log = create_day_log(hike)
    photo = create_photo(account, day_log_id=day_log.id)
    {"hike": hike, "day_log": day_log, "photo": photo}[deleted_record].deleted_at = get_current_time()

    assert not can_view_photo(get_share_link_access(create_share_link(account, includes_journal=True)), photo)


def test_journal_link_hides_a_photo_of_another_account(account):
    other = create_account()
    photo = create_photo(other, day_log_id=create_day_log(create_hike(other)).id)

    assert not can_view_photo(get_share_link_access(create_share_link(account, includes_journal=True)), photo)


def test_a_replaced_avatar_is_hidden(client):
    previous_avatar = create_uploaded_photo(create_account())

    assert client.get(f"/media/{previous_avatar.id}").status_code == 404


def test_an_avatar_id_that_names_the_photo_of_another_account_is_omitted(client):
    hiker = create_account(avatar_photo_id=create_uploaded_photo(create_account()).id)

    assert client.get(f"/hikers/{hiker.id}").json["avatarPhotoId"] is None
