"""Server commands: `jalon --help`."""

import asyncio
import json
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import TypeVar

import typer
from alembic import command
from alembic.config import Config
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from jalon.accounts.service import rotate_sync_epochs, set_role
from jalon.auth.schemas import EmailAddress
from jalon.database import create_database_engine
from jalon.enums import Role
from jalon.main import create_app
from jalon.rulesets.schemas.publication import build_form_schema
from jalon.rulesets.service import load_first_rule_set
from jalon.settings import DatabaseSettings

Result = TypeVar("Result")

PROJECT_FILE = Path(__file__).parent.parent / "pyproject.toml"

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def run_with_session(function: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    async def run_function() -> Result:
        engine = create_database_engine(DatabaseSettings(), is_pooled=False)
        async with AsyncSession(engine, expire_on_commit=False) as session:
            return await function(session)

    return asyncio.run(run_function())


def _change_role(email: str, role: Role) -> None:
    try:
        address = TypeAdapter(EmailAddress).validate_python(email)
    except ValidationError:
        raise typer.BadParameter(f"{email!r} is not an e-mail address") from None
    run_with_session(lambda session: set_role(session, address, role))
    typer.echo(f"{address} is a {role}.")


@app.command()
def migrate() -> None:
    """Bring the database to the latest schema."""
    command.upgrade(Config(toml_file=PROJECT_FILE), "head")


@app.command()
def load_rule_set() -> None:
    """Publish the first rule set, unless one is already published."""
    is_loaded = run_with_session(load_first_rule_set)
    typer.echo("Loaded the first rule set." if is_loaded else "A rule set is already published.")


@app.command()
def grant_maintainer(email: str) -> None:
    """Make an account a maintainer, creating it if absent."""
    _change_role(email, "maintainer")


@app.command()
def revoke_maintainer(email: str) -> None:
    """Make an account a student, creating it if absent."""
    _change_role(email, "student")


@app.command()
def rotate_epoch() -> None:
    """After a database restore, make every device send all its records again."""
    account_count = run_with_session(rotate_sync_epochs)
    typer.echo(f"Rotated the sync epoch of {account_count} account(s).")


@app.command()
def export_openapi(path: Path) -> None:
    """Write the OpenAPI document to PATH."""
    path.write_text(json.dumps(create_app().openapi(), indent=2) + "\n")


@app.command()
def export_rule_set_schema(path: Path) -> None:
    """Write the JSON Schema from which the app builds its rule forms to PATH."""
    path.write_text(json.dumps(build_form_schema(), indent=2) + "\n")
