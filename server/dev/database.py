"""Creates and drops the database that DATABASE_URL names: `python -m dev.database --help`."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import psycopg
import typer
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import Redis, RedisError
from sqlalchemy import make_url

from jalon import cli
from jalon.database import CONNECT_TIMEOUT_SECONDS
from jalon.settings import Settings

DEMO_MAINTAINER_EMAIL = "maintainer@example.org"

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def _exit_unreachable(variable_name: str, error: Exception) -> NoReturn:
    typer.echo(f"{variable_name} is unreachable: {str(error).splitlines()[0]}", err=True)
    raise typer.Exit(1)


@contextmanager
def _connect_to_cluster(settings: Settings) -> Iterator[tuple[psycopg.Connection, str]]:
    """Yields a connection to the maintenance database, and the name of our own."""
    url = make_url(settings.database_url)
    cluster_url = url.set(drivername="postgresql", database="postgres")
    try:
        connection = psycopg.connect(
            cluster_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        _exit_unreachable("DATABASE_URL", error)
    with connection:
        yield connection, url.database or ""


def create_database(settings: Settings) -> None:
    with _connect_to_cluster(settings) as (connection, name):
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@app.command()
def prepare() -> None:
    """Create the database if absent, migrate it, load the rule set and add the demo maintainer."""
    settings = Settings()
    try:
        with Redis.from_url(settings.redis_url, socket_connect_timeout=2) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        _exit_unreachable("REDIS_URL", error)
    create_database(settings)
    cli.migrate()
    cli.load_rule_set()
    cli.grant_maintainer(DEMO_MAINTAINER_EMAIL)


@app.command()
def check() -> None:
    """Fail if the models differ from what the migrations build."""
    create_database(Settings())
    cli.migrate()
    command.check(Config(toml_file=cli.PROJECT_FILE))


@app.command()
def drop() -> None:
    """Drop the database, and the Redis keys of REDIS_NAMESPACE."""
    settings = Settings()
    with _connect_to_cluster(settings) as (connection, name):
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_namespace}:*"):
            redis.delete(key)


if __name__ == "__main__":
    app()
