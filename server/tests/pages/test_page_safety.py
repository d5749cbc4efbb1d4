import pytest
from sqlalchemy.exc import OperationalError

from tests.builders import create_day_log, create_hike, create_milestone, create_section, create_uploaded_photo
from tests.pages.helpers import TODAY, get_text, parse_page
from tests.sharing.builders import create_ping, create_share_link

MARKUP = '"><x-injected a="{{7*7}}">'
PAGE_PATHS = ["/u/{trail_name}", "/s/{token}", "/s/{token}/days/2026/4"]


@pytest.fixture
def open_page(account, anonymous_client):
    """Opens a path of a public hiker who has `MARKUP` in every text field."""
    account.profile.trail_name = account.profile.bio = account.profile.status_message = MARKUP
    account.privacy.profile_visibility, account.privacy.location_visibility = "public", "broad"
    hike = create_hike(account, name=MARKUP, trail_name=f"Appalachian Trail {MARKUP}")
    section = create_section(hike, name=MARKUP, completed=True)
    create_milestone(account, kind="section_completed", hike_id=hike.id, section_id=section.id)
    create_ping(account, lat=36.634, lng=-81.784)
    photo = create_uploaded_photo(
        account, day_log_id=create_day_log(hike, date=TODAY, notes=MARKUP, camp_name=MARKUP).id
    )
    token = create_share_link(account, includes_journal=True).token
    return lambda path: anonymous_client.get(path.format(trail_name=MARKUP, token=token, photo_id=photo.id))


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_markup_stays_text(open_page, path):
    response = open_page(path)

    assert MARKUP in get_text(response, "h1")
    assert "<x-injected" not in response.text


@pytest.mark.parametrize("path", [*PAGE_PATHS, "/s/{token}/photos/{photo_id}/full", "/s/unknown", "/u/unknown"])
def test_response_is_not_stored_indexed_or_referred(open_page, path):
    headers = open_page(path).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Referrer-Policy"] == "no-referrer"


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_content_security_policy_allows_only_the_own_origin(open_page, path):
    directives = [directive.split() for directive in open_page(path).headers["Content-Security-Policy"].split(";")]

    assert directives[0] == ["default-src", "'none'"]
    assert {source for _, *sources in directives for source in sources} == {"'self'", "'none'"}


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_link_preview_holds_no_location(open_page, path):
    head = str(parse_page(open_page(path)).head)

    assert "og:title" in head
    assert [text for text in ("Damascus", "Virginia", "Appalachian", "36.6", "81.7") if text in head] == []


@pytest.mark.parametrize(
    ("accept", "expected"),
    [("text/html,*/*;q=0.8", "text/html"), ("*/*", "application/json"), ("", "application/json")],
)
def test_unknown_path_answers_in_the_format_of_the_client(anonymous_client, accept, expected):
    response = anonymous_client.get("/unknown", headers={"Accept": accept})

    assert (response.status_code, response.mimetype) == (404, expected)


def test_database_outage_shows_the_error_page(anonymous_client, monkeypatch):
    def raise_outage(_token):
        raise OperationalError("SELECT", None, ConnectionError())

    monkeypatch.setattr("blazebook.pages.routes.find_share_link", raise_outage)

    response = anonymous_client.get("/s/token")

    assert (response.status_code, get_text(response, "h1")) == (503, "Something went wrong on our side")
