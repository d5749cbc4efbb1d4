from werkzeug.security import generate_password_hash

from blazebook.accounts.service import find_account_by_email
from blazebook.config import get_settings
from dev.demo.community import DEMO_HIKERS, create_community
from dev.demo.moss import MOSS_EMAIL, SHARE_LINK_TOKEN, create_moss

DEMO_PASSWORD = "blazebook"


def seed_demo_data() -> None:
    """Create the demo accounts unless they exist, and print their logins. Requires an application context."""
    if find_account_by_email(MOSS_EMAIL) is None:
        password_hash = generate_password_hash(DEMO_PASSWORD)
        create_community(create_moss(password_hash), password_hash)
    public_url = get_settings().public_url
    print(f"Demo login: {MOSS_EMAIL}, password {DEMO_PASSWORD}")
    print(f"Same password: {', '.join(hiker.email for hiker in DEMO_HIKERS)}")
    print(f"Web pages: {public_url}/u/Moss and {public_url}/s/{SHARE_LINK_TOKEN}")
