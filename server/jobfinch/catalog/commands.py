"""The operator's commands for the catalogs."""

from pathlib import Path
from typing import Annotated

import typer

from jobfinch.catalog.csv_reader import read_catalog_rows
from jobfinch.catalog.importing import ImportResult, import_catalog_rows, import_starter_catalogs
from jobfinch.catalog.models import CATALOG_MODELS, CatalogName
from jobfinch.database import begin_transaction

commands = typer.Typer()


def print_result(catalog: CatalogName, result: ImportResult) -> None:
    typer.echo(
        f"{catalog}: {result.created_count} created, {result.updated_count} updated, {result.unchanged_count} unchanged"
    )


@commands.command()
def load_starter_catalogs() -> None:
    """Import the industries, categories and skills that ship with Jobfinch."""
    with begin_transaction() as session:
        results = import_starter_catalogs(session)
    for catalog, result in results.items():
        print_result(catalog, result)


@commands.command()
def import_catalog(
    catalog: CatalogName,
    file: Annotated[
        Path,
        typer.Argument(
            exists=True, dir_okay=False, help='UTF-8 CSV. Columns: name, and optional aliases joined by "|".'
        ),
    ],
) -> None:
    """Create or update a catalog's entries by name. Existing entries keep their ids."""
    rows = read_catalog_rows(file.read_bytes())
    with begin_transaction() as session:
        result = import_catalog_rows(session, CATALOG_MODELS[catalog], rows)
    print_result(catalog, result)
