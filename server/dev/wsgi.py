"""Development entry point of gunicorn, Celery and the `flask` command."""

from dev.app import create_dev_app
from dev.settings import DevSettings

app = create_dev_app(DevSettings())
celery_app = app.extensions["celery"]
