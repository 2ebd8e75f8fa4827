from jobfinch.catalog.csv_reader import CatalogRow
from jobfinch.catalog.importing import compute_entry_id, import_catalog_rows
from jobfinch.database import begin_transaction


def get_catalog_id(model, name, aliases=None):
    """Return the id of the `model` entry called `name`, creating the entry if needed."""
    with begin_transaction() as session:
        import_catalog_rows(session, model, [CatalogRow(name, aliases)])
    return compute_entry_id(name)


def list_catalog_names(client, catalog="skills", **params):
    return [item["name"] for item in client.get(f"/catalog/{catalog}", params=params).json()["items"]]
