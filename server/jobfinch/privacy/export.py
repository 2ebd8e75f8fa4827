"""Builds the ZIP archive of everything that is stored about a user.

Tables are found by their `user_id` column, so a new personal table is exported without a change here.
"""

import io
import mimetypes
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import ColumnElement, Table, select
from sqlalchemy.orm import Session

from jobfinch.accounts.models import User
from jobfinch.alerts.models import Digest
from jobfinch.applications.models import Application, HrMessage, StatusChange
from jobfinch.clock import get_now
from jobfinch.images.models import Image
from jobfinch.models import Base
from jobfinch.notifications.models import Notification
from jobfinch.support.models import SupportMessage
from jobfinch.templating import render_template

# For each public table, the column that makes a reference to it readable.
NAME_COLUMNS = {"jobs": "title", "companies": "name", "skills": "name", "industries": "name"}


def build_owner_conditions(user: User) -> dict[str, ColumnElement[bool]]:
    """Return, by table name, the condition that selects the rows about `user`."""
    conditions = {
        name: table.c.user_id == user.id for name, table in Base.metadata.tables.items() if "user_id" in table.c
    }
    application_ids = select(Application.id).where(Application.user_id == user.id)
    notification_ids = select(Notification.id).where(Notification.user_id == user.id)
    conditions[Digest.__tablename__] = Digest.notification_id.in_(notification_ids)
    conditions[User.__tablename__] = User.id == user.id
    conditions[StatusChange.__tablename__] = StatusChange.application_id.in_(application_ids)
    conditions[HrMessage.__tablename__] = HrMessage.application_id.in_(application_ids)
    conditions[SupportMessage.__tablename__] |= SupportMessage.user_id.is_(None) & (SupportMessage.email == user.email)
    return conditions


def fetch_rows(session: Session, table: Table, condition: ColumnElement[bool]) -> list[dict[str, Any]]:
    """Return the matching rows, each with a name beside its references: `job_title` for `job_id`."""
    statement = select(table).where(condition).order_by(*table.primary_key)
    for foreign_key in table.foreign_keys:
        referenced_table = foreign_key.column.table
        if column_name := NAME_COLUMNS.get(referenced_table.name):
            name = select(referenced_table.c[column_name]).where(foreign_key.column == foreign_key.parent)
            statement = statement.add_columns(name.label(foreign_key.parent.name.removesuffix("id") + column_name))
    return [dict(row) for row in session.execute(statement).mappings()]


def build_export_archive(session: Session, user: User) -> bytes:
    photos = session.scalars(select(Image).where(Image.owner_id == user.id)).all()
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("README.txt", render_template("privacy/export_readme.txt", email=user.email, now=get_now()))
        for photo in photos:
            archive.writestr(f"photos/{photo.id}{mimetypes.guess_extension(photo.media_type)}", photo.content)
        for table_name, condition in sorted(build_owner_conditions(user).items()):
            if rows := fetch_rows(session, Base.metadata.tables[table_name], condition):
                archive.writestr(f"{table_name}.json", to_json(rows, indent=2))
    return buffer.getvalue()
