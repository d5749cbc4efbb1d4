import os
from pathlib import Path

from pydantic import Field, SecretStr

from blazebook.config import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
PORT = int(os.environ.get("PORT", "8000"))


class DevSettings(Settings):
    """The production settings with a default for each."""

    database_url: str = "postgresql:///blazebook_dev"
    redis_url: str = "redis://localhost:6379/0"
    redis_key_prefix: str = "blazebook-dev"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    media_directory: Path = SERVER_DIRECTORY / ".data" / "media"
    public_url: str = f"http://localhost:{PORT}"
    mail_server: str = Field(default="", description="When empty, mail is printed to the console.")
    mail_use_tls: bool = False
    mail_default_sender: str = "Blazebook <hello@blazebook.test>"
    rate_limits_enabled: bool = False
