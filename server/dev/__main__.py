"""Development commands: `python -m dev --help`."""

import json
import os
import shutil
import sys
from uuid import uuid4

import click
import flask_migrate

from dev import services
from dev.app import create_dev_app
from dev.demo import seed_demo_data
from dev.settings import PORT, SERVER_DIRECTORY, DevSettings


def exec_module(*arguments: str) -> None:
    """Replace this process, so that signals reach the module directly."""
    os.chdir(SERVER_DIRECTORY)
    os.execv(sys.executable, [sys.executable, "-m", *arguments])  # noqa: S606 (the arguments are constants)


@click.group()
def cli() -> None:
    """Run the Blazebook server in development."""


@cli.command("prepare")
@click.option("--demo", is_flag=True, help="Seed the demo accounts once and print their logins.")
def prepare_database(demo: bool) -> None:
    """Create and migrate the database."""
    settings = DevSettings()
    services.create_database(settings)
    services.check_redis(settings)
    with create_dev_app(settings).app_context():
        flask_migrate.upgrade()
        if demo:
            seed_demo_data()


@cli.command("serve")
def serve_api() -> None:
    """Serve the API, the sockets and the web pages on $PORT, also to phones on this network."""
    exec_module("gunicorn", "--bind", f"0.0.0.0:{PORT}", "--graceful-timeout", "1", "dev.wsgi:app")


@cli.command("worker")
def run_worker() -> None:
    """Run the Celery worker and its scheduler."""
    media_directory = DevSettings().media_directory
    media_directory.mkdir(parents=True, exist_ok=True)
    exec_module(
        *("celery", "--app", "dev.wsgi:celery_app", "--quiet", "worker", "--pool", "solo"),
        *("--without-mingle", "--without-gossip", "--beat", "--schedule", str(media_directory / "celerybeat")),
    )


@cli.command("drop")
def drop_data() -> None:
    """Remove the database, the media directory and the Redis keys."""
    settings = DevSettings()
    services.drop_database(settings)
    services.delete_redis_keys(settings)
    shutil.rmtree(settings.media_directory, ignore_errors=True)


@cli.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    click.echo(json.dumps(create_dev_app(DevSettings()).api_doc, indent=2, sort_keys=True))


@cli.command("check-migrations")
def check_migrations() -> None:
    """Fail if the models differ from the result of the migrations."""
    database_url = services.replace_database_name(DevSettings().database_url, f"blazebook_check_{uuid4().hex}")
    settings = DevSettings(database_url=database_url)
    services.create_database(settings)
    try:
        with create_dev_app(settings).app_context():
            flask_migrate.upgrade()
            flask_migrate.check()
    finally:
        services.drop_database(settings)


if __name__ == "__main__":
    cli()
