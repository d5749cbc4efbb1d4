import json
from pathlib import Path

import pytest

from blazebook.pages.avatars import get_avatar_color_index, get_initials

PROJECT_DIRECTORY = Path(__file__).parents[3]
CASES = json.loads((PROJECT_DIRECTORY / "fixtures/avatars.json").read_text(encoding="utf-8"))
STYLESHEET_PATH = PROJECT_DIRECTORY / "server/blazebook/pages/static/styles/hiker.css"


@pytest.mark.parametrize("case", CASES)
def test_initials_match_the_app(case):
    assert get_initials(case["trailName"]) == case["initials"]


@pytest.mark.parametrize("case", CASES)
def test_color_matches_the_app(case):
    color_index = get_avatar_color_index(case["trailName"])

    expected_rule = f".avatar-color-{color_index} {{ --avatar: {case['color'].lower()}; }}"
    assert expected_rule in STYLESHEET_PATH.read_text(encoding="utf-8")
