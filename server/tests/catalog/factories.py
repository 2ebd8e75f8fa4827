from jobfinch.catalog.csv_reader import CatalogRow
from jobfinch.catalog.importing import compute_entry_id, import_catalog_rows
from jobfinch.database import begin_transaction

# The (model, name) pairs that the current test has stored. Every posting and CV names several.
imported_entries = set()


def get_catalog_id(model, name, aliases=None):
    """Return the id of the `model` entry called `name`, creating the entry if needed."""
    if aliases is not None or (model, name) not in imported_entries:
        with begin_transaction() as session:
            import_catalog_rows(session, model, [CatalogRow(name, aliases)])
        imported_entries.add((model, name))
    return compute_entry_id(name)


def list_catalog_names(client, catalog="skills", **params):
    return [item["name"] for item in client.get(f"/catalog/{catalog}", params=params).json()["items"]]
