"""Creates and removes what the server keeps in PostgreSQL and Redis."""

import psycopg
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url

from blazebook.config import Settings


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def get_database_name(settings: Settings) -> str:
    return make_url(settings.database_url).database or ""


def connect_to_maintenance_database(settings: Settings) -> psycopg.Connection:
    url = make_url(settings.database_url).set(drivername="postgresql")
    try:
        return psycopg.connect(
            url.set(database="postgres").render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL at {url}; start it or set DATABASE_URL ({reason})") from None


def check_redis(settings: Settings) -> None:
    try:
        with Redis.from_url(settings.redis_url, socket_connect_timeout=5) as redis:
            redis.ping()
    except RedisError:
        raise SystemExit(f"Cannot connect to Redis at {settings.redis_url}; start it or set REDIS_URL") from None


def create_database(settings: Settings) -> None:
    name = get_database_name(settings)
    with connect_to_maintenance_database(settings) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(settings: Settings) -> None:
    name = sql.Identifier(get_database_name(settings))
    with connect_to_maintenance_database(settings) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            redis.delete(key)
