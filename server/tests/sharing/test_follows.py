from uuid import uuid4

import pytest

from blazebook.social import service
from tests.builders import create_account, create_client
from tests.sharing.builders import create_follow, list_trail_names


@pytest.fixture
def hiker():
    return create_account("Sparrow")


def follow_hiker(client, hiker, is_tramily=False):
    return client.put(f"/follows/{hiker.id}", json={"isTramily": is_tramily})


def test_following_a_private_hiker_needs_no_approval(client, hiker):
    follow_hiker(client, hiker)

    assert list_trail_names(client, "/follows") == ["Sparrow"]


def test_following_is_one_way(client, hiker):
    follow_hiker(client, hiker)

    assert list_trail_names(create_client(hiker), "/follows") == []


def test_a_follower_sees_who_marked_them(account, client, hiker):
    follow_hiker(create_client(hiker), account, is_tramily=True)

    assert client.get("/followers").json["hikers"] == [
        {
            "userId": str(hiker.id),
            "trailName": "Sparrow",
            "avatarPhotoId": None,
            "isFollowing": False,
            "isTramily": False,
            "followsMe": True,
            "markedMeTramily": True,
        }
    ]


def test_following_again_changes_the_mark(client, hiker):
    follow_hiker(client, hiker, is_tramily=True)
    follow_hiker(client, hiker, is_tramily=False)

    assert [row["isTramily"] for row in client.get("/follows").json["hikers"]] == [False]


def test_unfollowing_removes_the_mark(account, client, hiker):
    create_follow(account, hiker, is_tramily=True)

    client.delete(f"/follows/{hiker.id}")

    assert create_client(hiker).get(f"/hikers/{account.id}").json["progress"] is None


@pytest.mark.parametrize("collection", ["follows", "blocks"])
def test_following_or_blocking_oneself_is_refused(account, client, collection):
    response = client.put(f"/{collection}/{account.id}", json={"isTramily": False})

    assert (response.status_code, list(response.json["fields"])) == (422, ["userId"])


def test_following_an_unknown_hiker_is_not_found(client):
    assert client.put(f"/follows/{uuid4()}", json={"isTramily": False}).status_code == 404


def test_following_past_the_limit_is_refused(account, client, hiker, monkeypatch):
    monkeypatch.setattr(service, "MAX_FOLLOW_COUNT", 1)
    create_follow(account, create_account())

    assert follow_hiker(client, hiker).json["code"] == "follow_limit_reached"


def test_blocking_removes_follows_in_both_directions(account, client, hiker):
    create_follow(account, hiker, is_tramily=True)
    create_follow(hiker, account)

    client.put(f"/blocks/{hiker.id}")
    client.delete(f"/blocks/{hiker.id}")

    assert list_trail_names(client, "/follows") + list_trail_names(client, "/followers") == []


def test_a_blocked_hiker_cannot_follow(account, client, hiker):
    client.put(f"/blocks/{hiker.id}")

    assert follow_hiker(create_client(hiker), account).status_code == 404


def test_the_blocker_must_unblock_before_following(client, hiker):
    client.put(f"/blocks/{hiker.id}")

    assert follow_hiker(client, hiker).json["code"] == "hiker_blocked"


def test_unblocking_allows_following_again(account, client, hiker):
    client.put(f"/blocks/{hiker.id}")
    client.delete(f"/blocks/{hiker.id}")

    assert follow_hiker(create_client(hiker), account).status_code == 200


def test_blocking_twice_lists_the_hiker_once(client, hiker):
    client.put(f"/blocks/{hiker.id}")
    client.put(f"/blocks/{hiker.id}")

    assert list_trail_names(client, "/blocks") == ["Sparrow"]


def test_search_omits_a_hiker_whom_the_caller_blocked(client, hiker):
    client.put(f"/blocks/{hiker.id}")

    assert list_trail_names(client, "/hikers", query="sparrow") == []


def test_blocking_back_does_not_reveal_the_blocker(account, client, hiker):
    create_client(hiker).put(f"/blocks/{account.id}")

    client.put(f"/blocks/{hiker.id}")

    assert list_trail_names(client, "/blocks") == []


def test_the_profile_of_a_blocker_equals_that_of_an_unknown_hiker(account, client, hiker):
    create_client(hiker).put(f"/blocks/{account.id}")

    assert client.get(f"/hikers/{hiker.id}").json == client.get(f"/hikers/{uuid4()}").json
