"""The entry point of the `jobfinch` command."""

from typing import Any

import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from typer.core import TyperGroup

from jobfinch.catalog.commands import commands as catalog_commands
from jobfinch.errors import ApiError
from jobfinch.hr.commands import commands as company_commands


class ErrorReportingGroup(TyperGroup):
    """Reports an expected failure of any command as one line on stderr, with exit status 1."""

    def invoke(self, ctx: Any) -> Any:
        try:
            return super().invoke(ctx)
        except ApiError as error:
            message = error.message
        except ValidationError as error:
            message = "; ".join(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors())
        except DBAPIError as error:
            message = f"MySQL failed with {error.orig}. Check DATABASE_URL, and that `alembic upgrade head` has run"
        typer.echo(f"Error: {message}", err=True)
        raise typer.Exit(1)


app = typer.Typer(
    cls=ErrorReportingGroup,
    help="Operator commands of Jobfinch.",
    no_args_is_help=True,
    add_completion=False,
    rich_markup_mode=None,
)
app.add_typer(catalog_commands)
app.add_typer(company_commands)
