"""Production entry point of gunicorn, Celery and the `flask` command."""

from blazebook.app import create_app
from blazebook.config import Settings

app = create_app(Settings())
celery_app = app.extensions["celery"]
