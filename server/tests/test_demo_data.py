from decimal import Decimal

import pytest
from PIL import Image
from sqlalchemy import func, select

from blazebook.accounts.models import Account
from blazebook.accounts.service import find_account_by_email
from blazebook.extensions import db
from blazebook.resume.queries import get_resume
from dev.demo import landscapes, seed_demo_data
from dev.demo.community import DEMO_HIKERS
from dev.demo.moss import MOSS_EMAIL


@pytest.fixture(autouse=True)
def small_photos(monkeypatch):
    monkeypatch.setattr(landscapes, "draw_landscape", lambda palette_name, seed: Image.new("RGB", (8, 6)))


def test_the_main_demo_account_has_the_miles_of_its_three_hikes():
    seed_demo_data()

    assert get_resume(find_account_by_email(MOSS_EMAIL).id).lifetime_miles == Decimal("470.6") + 211 + 272


def test_seeding_twice_creates_each_account_once():
    seed_demo_data()
    seed_demo_data()

    assert db.session.scalar(select(func.count(Account.id))) == 1 + len(DEMO_HIKERS)
